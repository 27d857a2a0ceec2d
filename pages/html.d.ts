/** A whole page, scripts and fonts included, as `build.js` writes it. */
declare const html: string;
export default html;
