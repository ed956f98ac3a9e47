// Generates the iOS and Android projects in a temporary directory and checks the settings that the app relies on.
// Run from the repository root: npx tsx scripts/check-native-config.ts

import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { RECIPE_FILE_TYPE } from '@/domain/sharing/file-types';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/brand', 'plugins'];

const INFO_PLIST = 'ios/Pottle/Info.plist';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const MAIN_ACTIVITY = 'android/app/src/main/java/app/pottle/MainActivity.kt';
const GRADLE_PROPERTIES = 'android/gradle.properties';

/** `isSatisfied` receives the file's text without the whitespace between XML tags. */
type Check = [description: string, filePath: string, isSatisfied: (text: string) => boolean];

function requireFragments(...fragments: string[]): Check[2] {
  return (text) => fragments.every((fragment) => text.includes(fragment));
}

function formatPlistArray(key: string, value: string): string {
  return `<key>${key}</key><array><string>${value}</string></array>`;
}

/** A library's manifest can add a permission during the build, so only a removal rule guarantees its absence. */
function requirePermissionRemoval(name: string): Check[2] {
  return requireFragments(`<uses-permission android:name="android.permission.${name}" tools:node="remove"/>`);
}

function requireViewIntentFilter(mimeType: string): Check[2] {
  const matchesFilter = requireFragments(
    '<action android:name="android.intent.action.VIEW"/>',
    '<category android:name="android.intent.category.DEFAULT"/>',
    `<data android:scheme="content" android:mimeType="${mimeType}"/>`,
  );
  return (text) => text.split('<intent-filter').some(matchesFilter);
}

const { extension, mimeType, uti } = RECIPE_FILE_TYPE;

const CHECKS: Check[] = [
  [
    'iOS exports the recipe file type',
    INFO_PLIST,
    requireFragments(
      `<key>UTExportedTypeDeclarations</key><array><dict><key>UTTypeIdentifier</key><string>${uti}</string>`,
      formatPlistArray('public.filename-extension', extension),
      formatPlistArray('public.mime-type', mimeType),
    ),
  ],
  ['iOS opens recipe files', INFO_PLIST, requireFragments(formatPlistArray('LSItemContentTypes', uti))],
  // A file opened in place needs its URL's security scope, which is lost when Linking converts the URL to a string.
  ['iOS copies opened files', INFO_PLIST, requireFragments('<key>LSSupportsOpeningDocumentsInPlace</key><false/>')],
  ['iOS backs up AsyncStorage', INFO_PLIST, requireFragments('<key>RCTAsyncStorageExcludeFromBackup</key><false/>')],
  ['iOS has no microphone permission', INFO_PLIST, (text) => !text.includes('NSMicrophoneUsageDescription')],
  ['Android opens recipe files', MANIFEST, requireViewIntentFilter(mimeType)],
  ['Android opens files of unknown type', MANIFEST, requireViewIntentFilter('application/octet-stream')],
  ['Android keeps the latest intent', MAIN_ACTIVITY, requireFragments('setIntent(intent)')],
  ['Android backs up app data', MANIFEST, requireFragments('android:allowBackup="true"')],
  ['Android allows 512 MB of AsyncStorage', GRADLE_PROPERTIES, requireFragments('AsyncStorage_db_size_in_MB=512')],
  ['Android has no microphone permission', MANIFEST, requirePermissionRemoval('RECORD_AUDIO')],
  ['Android has no overlay permission', MANIFEST, requirePermissionRemoval('SYSTEM_ALERT_WINDOW')],
];

function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(outputDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pottle-prebuild-'));
try {
  generateNativeProjects(outputDirectory);
  for (const [description, filePath, isSatisfied] of CHECKS) {
    const hasPassed = isSatisfied(readFileSync(path.join(outputDirectory, filePath), 'utf8').replace(/>\s+</g, '><'));
    console.log(hasPassed ? `PASS ${description}` : `FAIL ${description} (${filePath})`);
    if (!hasPassed) process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
