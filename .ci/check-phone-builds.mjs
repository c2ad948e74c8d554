// Exports the Android and iOS bundles, and checks their contents, size and permissions.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/phone';
const MAX_ANDROID_BYTES = 8_000_000;
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
];
const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// The development client adds this key, and its build phase removes it from release builds.
const DEVELOPMENT_ONLY_IOS_PERMISSION = 'NSLocalNetworkUsageDescription';

const env = { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' };

function runExpo(...args) {
  return execFileSync('npx', ['expo', ...args], { env, encoding: 'utf8', maxBuffer: Infinity });
}

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundleSources({ bundle }) {
  const { sources } = readExportedJson(`${bundle}.map`);
  assert.ok(sources.includes('/app/app.tsx'), `${bundle} has no source named /app/app.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests)\//.test(source)),
    [],
  );
}

function checkAndroidSize({ bundle, assets }, fontPaths) {
  const exportedPaths = [bundle, ...assets.map((asset) => asset.path)].map((file) =>
    path.join(OUTPUT_DIRECTORY, file),
  );
  const totalBytes = [...exportedPaths, ...fontPaths].reduce(
    (sum, file) => sum + statSync(file).size,
    0,
  );
  console.log(`Android bytecode, assets and fonts: ${totalBytes} bytes`);
  assert.ok(totalBytes <= MAX_ANDROID_BYTES, `expected at most ${MAX_ANDROID_BYTES} bytes`);
}

function checkPermissions({ android, ios }) {
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const iosPermissions = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_ONLY_IOS_PERMISSION,
  );
  assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
}

function checkReleaseRefusesApiUrl(apiUrl) {
  const result = spawnSync(
    'npx',
    ['expo', 'export', '--platform', 'android', '--output-dir', 'dist/refused'],
    { env: { ...env, EXPO_PUBLIC_API_URL: apiUrl }, encoding: 'utf8' },
  );
  assert.notEqual(result.status, 0, `export accepted EXPO_PUBLIC_API_URL=${apiUrl}`);
  assert.match(result.stderr, /A release build needs EXPO_PUBLIC_API_URL/);
}

function checkPrebuildRefusesMissingMapsKey(platform, keyName) {
  // Prebuild writes a native project, so it runs in a copy.
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'tsuide-prebuild-'));
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  const result = spawnSync('npx', ['expo', 'prebuild', '--no-install', '--platform', platform], {
    cwd: projectDirectory,
    env: { ...env, [keyName]: '' },
    encoding: 'utf8',
  });
  rmSync(projectDirectory, { recursive: true });
  assert.notEqual(result.status, 0, `prebuild accepted an empty ${keyName}`);
  assert.match(result.stderr, new RegExp(`Set ${keyName}`));
}

const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
checkPermissions(config._internal.modResults);
checkReleaseRefusesApiUrl('');
checkReleaseRefusesApiUrl('http://api.example.com');
checkPrebuildRefusesMissingMapsKey('android', 'GOOGLE_MAPS_ANDROID_API_KEY');
checkPrebuildRefusesMissingMapsKey('ios', 'GOOGLE_MAPS_IOS_API_KEY');

runExpo(
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
);
const { android, ios } = readExportedJson('metadata.json').fileMetadata;
checkBundleSources(android);
checkBundleSources(ios);
checkAndroidSize(android, config.plugins.find(([name]) => name === 'expo-font')[1].ios.fonts);
