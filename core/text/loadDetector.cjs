// CommonJS, because only `require` can put off loading the detector's tables and still be synchronous.
// The library's `analyse` runs every recogniser in one go. These are those of the legacy encodings, in its order.
const NAMES = `sjis big5 euc_jp euc_kr gb_18030 ISO_2022_JP ISO_8859_1 ISO_8859_2 ISO_8859_5 ISO_8859_6 ISO_8859_7
    ISO_8859_8 ISO_8859_9 windows_1251 windows_1256 windows_1257 windows_1258 windows_874 KOI8_R`;

exports.loadRecognisers = () => {
    const classes = {
        ...require('chardet/lib/encoding/mbcs.js'),
        ...require('chardet/lib/encoding/iso2022.js'),
        ...require('chardet/lib/encoding/sbcs.js'),
    };
    return NAMES.split(/\s+/).map((name) => byLanguage(classes[name]));
};

/** A recogniser scores each of its languages, up to ten, and answers with the best. These score one each. */
function byLanguage(Recogniser) {
    const whole = new Recogniser();
    const languages = whole.ngrams?.() ?? [];
    if (typeof languages[0] !== 'object') return [whole];
    return languages.map((language) => Object.assign(new Recogniser(), { ngrams: () => [language] }));
}
