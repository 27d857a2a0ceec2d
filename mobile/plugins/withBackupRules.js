// Since Android 12, `allowBackup: false` does not stop a transfer to a new device. These rules let it take Local alone.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { withResource } = require('./withResource');

// A section that names what to include leaves out all else. A missing section would include everything.
const RULES = `<data-extraction-rules>
    <cloud-backup><include domain="file" path="documents" /></cloud-backup>
    <device-transfer><include domain="file" path="documents" /></device-transfer>
</data-extraction-rules>
`;

module.exports = (config) =>
    withAndroidManifest(withResource(config, { file: 'xml/backup_rules.xml', content: RULES }), (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$['android:dataExtractionRules'] = '@xml/backup_rules';
        return mod;
    });
