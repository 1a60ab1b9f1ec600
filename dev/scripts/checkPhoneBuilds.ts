import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, spawnExpo } from './processes';

const EXPORT_DIRECTORY = 'dist/phone';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Vird/Info.plist';
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];
// expo-dev-client adds the local network key, and removes it again from a release build.
const EXPECTED_IOS_USAGE_KEYS = [
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

async function runExpo(args: string[]): Promise<void> {
  const environment = { VIRD_API_URL: 'https://api.vird.example', CI: '1' };
  const [exitCode] = await once(spawnExpo(args, { projectDirectory: ROOT_DIRECTORY, environment }), 'exit');
  assert.equal(exitCode, 0, `expo ${args.join(' ')} exited with code ${exitCode}`);
}

function listMatches(filePath: string, pattern: RegExp): string[] {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(([, match = '']) => match).sort();
}

function assertNoDevelopmentSources(platform: string): void {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
  assert.ok(
    sources.includes('/src/app/start.tsx'),
    `The ${platform} source map does not list the app's sources`,
  );
  const developmentSources = sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source));
  assert.deepEqual(
    developmentSources,
    [],
    `The ${platform} bundle contains ${developmentSources.join(', ')}`,
  );
}

/** The libraries' defaults leave AsyncStorage out of backups on both platforms. */
function assertStorageIsBackedUp(): void {
  for (const attribute of ['fullBackupContent', 'dataExtractionRules']) {
    const [resourceName] = listMatches(MANIFEST_PATH, new RegExp(`${attribute}="@xml/(\\w+)"`, 'g'));
    const includedPaths = listMatches(
      `android/app/src/main/res/xml/${resourceName}.xml`,
      /<include [^>]*path="(.+?)"/g,
    );
    assert.deepEqual(new Set(includedPaths), new Set(['RKStorage']));
  }
  assert.deepEqual(listMatches(INFO_PLIST_PATH, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<(\w+)/g), [
    'false',
  ]);
}

async function checkPhoneBuilds(): Promise<void> {
  // The Hermes compiler has no binary for Linux on Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(['export', '--source-maps', '--output-dir', EXPORT_DIRECTORY, ...bytecodeArgs]);
  ['android', 'ios'].forEach(assertNoDevelopmentSources);

  // Prebuild adds its own scripts to package.json.
  const packageJson = readFileSync('package.json');
  await runExpo(['prebuild', '--clean', '--no-install']).finally(() =>
    writeFileSync('package.json', packageJson),
  );
  assert.deepEqual(
    listMatches(MANIFEST_PATH, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  assert.deepEqual(listMatches(INFO_PLIST_PATH, /<key>(\w+UsageDescription)</g), EXPECTED_IOS_USAGE_KEYS);
  assertStorageIsBackedUp();
  console.log('The Android and iOS bundles and native projects are as expected.');
}

void checkPhoneBuilds();
