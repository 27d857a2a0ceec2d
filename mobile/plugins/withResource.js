const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes a file among the Android project's resources. */
exports.withResource = (config, { file, content }) =>
    withDangerousMod(config, [
        'android',
        (mod) => {
            const target = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res', file);
            mkdirSync(path.dirname(target), { recursive: true });
            writeFileSync(target, content);
            return mod;
        },
    ]);
