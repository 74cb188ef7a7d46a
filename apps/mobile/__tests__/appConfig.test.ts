import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

let config;
let infoPlist;
let android;

beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  config = JSON.parse(
    execFileSync(process.execPath, command, { cwd: PROJECT_DIRECTORY, env, encoding: 'utf8' }),
  );
  ({ android } = config._internal.modResults);
  ({ infoPlist } = config._internal.modResults.ios);
});

function getApplicationAttributes() {
  return android.manifest.manifest.application[0].$;
}

function listUsageDescriptionKeys(strings) {
  return Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath));
}

it('names the app and identifies it on both platforms', () => {
  expect(config).toMatchObject({
    name: 'Venula',
    ios: { bundleIdentifier: 'app.venula' },
    android: { package: 'app.venula' },
  });
});

it('supports the iPad in landscape', () => {
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
});

it('has a 1024 px PNG file for every icon and splash image', () => {
  const imagePaths = new Set(
    JSON.stringify(require('../app.config')).match(/\.\/assets\/[\w-]+\.png/g),
  );

  const widths = [...imagePaths].map((imagePath) => readProjectFile(imagePath).readUInt32BE(16));

  expect(widths).toEqual(Array(6).fill(1024));
});

it('asks iOS only for the camera and for photos', () => {
  expect(listUsageDescriptionKeys(infoPlist)).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it.each(['de', 'es'])('translates every permission text into %s', (language) => {
  const { ios: strings } = JSON.parse(readProjectFile(config.locales[language]));

  const translatedKeys = listUsageDescriptionKeys(strings).filter(
    (key) => strings[key] !== infoPlist[key],
  );

  expect(translatedKeys).toEqual(listUsageDescriptionKeys(infoPlist));
});

it('declares no unused Android permission', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => [$['android:name'], $['android:maxSdkVersion']]);

  // The manifests of the libraries add the camera and the network state when Gradle merges them.
  expect(permissions).toEqual([
    ['android.permission.INTERNET', undefined],
    ['android.permission.WRITE_EXTERNAL_STORAGE', '28'],
  ]);
});

it('keeps the record out of iOS backups', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

it('keeps the record out of Android backups and device transfers', () => {
  expect(getApplicationAttributes()).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

it('forbids plain HTTP on both platforms', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(getApplicationAttributes()['android:usesCleartextTraffic']).toBe('false');
});

it("raises the size limit of Android's AsyncStorage", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});
