import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const mobile = path.join(import.meta.dirname, '..');
const packages = path.join(mobile, '../node_modules');
const copy = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const read = (file) => readFileSync(path.join(copy, file), 'utf8');

beforeAll(() => {
    for (const name of ['app.json', 'package.json', 'plugins', 'assets']) {
        if (existsSync(path.join(mobile, name)))
            cpSync(path.join(mobile, name), path.join(copy, name), { recursive: true });
    }
    symlinkSync(packages, path.join(copy, 'node_modules'));
    const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    execFileSync(path.join(packages, '.bin/expo'), ['prebuild', '--no-install'], { cwd: copy, env, stdio: 'pipe' });
}, 120_000);

afterAll(() => rmSync(copy, { recursive: true }));

test("Android's project declares the connection service, its permissions and its icon", () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');

    expect(manifest).toMatch(
        /<service [^>]*bgactions\.RNBackgroundActionsTask"[^>]*foregroundServiceType="specialUse">\s*<property [^>]*FGS_SUBTYPE/,
    );
    for (const name of ['INTERNET', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE', 'WAKE_LOCK']) {
        expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}"/>`);
    }
    expect(read('android/app/src/main/res/drawable/ic_connection.xml')).toContain('<vector');
});

test("iOS's project says why it uses the local network", () => {
    expect(read('ios/TextEditor/Info.plist')).toMatch(
        /NSLocalNetworkUsageDescription<\/key>\s*<string>Text Editor connects/,
    );
});

test('both projects let a tablet resize the window, without starting the app again', () => {
    const plist = read('ios/TextEditor/Info.plist');
    expect(plist).toMatch(/UIRequiresFullScreen<\/key>\s*<false\/>/);
    // Split View needs all four.
    expect(plist).toMatch(/Orientations~ipad<\/key>\s*<array>(\s*<string>\w+<\/string>){4}/);

    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).not.toContain('resizeableActivity="false"');
    expect(manifest).toContain('screenOrientation="unspecified"');
    expect(/configChanges="([^"]+)"/.exec(manifest)[1].split('|')).toEqual(
        expect.arrayContaining(['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize']),
    );
});

test('both projects let http:// sites load', () => {
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:usesCleartextTraffic="true"');
    // iOS ignores this key if a narrower one, such as NSAllowsLocalNetworking, stands beside it.
    expect(read('ios/TextEditor/Info.plist')).toMatch(
        /NSAppTransportSecurity<\/key>\s*<dict>\s*<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>\s*<\/dict>/,
    );
});
