import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { expo, phoneApp, platforms, root, runNode, temporaryFolder } from './expo';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const { default: plist } = require('@expo/plist');

const workspace = await temporaryFolder();
symlinkSync(path.join(root, 'node_modules'), path.join(workspace, 'node_modules'));

async function readManifest(folder: string) {
  const file = path.join(folder, 'src/main/AndroidManifest.xml');
  if (!existsSync(file)) return { asked: [], removed: [] };

  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  const permissions = (manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const namesOf = (some) => some.map(($) => $['android:name'].replace('android.permission.', ''));
  return {
    application: manifest.application?.[0],
    asked: namesOf(permissions),
    removed: namesOf(permissions.filter(($) => $['tools:node'] === 'remove')),
  };
}

/** Generates both native projects in a copy of the app, which leaves the real one as it was. */
async function prebuild(name: string, settings: object) {
  const copy = path.join(workspace, name);
  for (const file of ['app.json', 'app.config.js', 'package.json', 'assets']) {
    cpSync(path.join(phoneApp, file), path.join(copy, file), { recursive: true });
  }
  await expo(['prebuild', '--no-install'], settings, copy);

  const readPlist = (file) =>
    plist.parse(readFileSync(path.join(copy, 'ios/FieldService', file), 'utf8'));
  return {
    config: JSON.parse(await expo(['config', '--type', 'public', '--json'], settings, copy)),
    manifest: await readManifest(path.join(copy, 'android/app')),
    infoPlist: readPlist('Info.plist'),
    entitlements: readPlist('FieldService.entitlements'),
  };
}

/** The packages whose native code a build would compile in. */
async function autolinked(platform: string): Promise<string[]> {
  async function ask(command: string) {
    const cli = require.resolve('expo/bin/autolinking');
    return JSON.parse(await runNode([cli, command, '--platform', platform, '--json']));
  }
  const { modules } = await ask('resolve');
  const { dependencies } = await ask('react-native-config');
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

function mapsKeyIn({ application }) {
  return AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    { manifest: { application: [application] } },
    'com.google.android.geo.API_KEY',
  );
}

describe('a build for an https server, with no maps key', () => {
  let build;
  beforeAll(async () => {
    build = await prebuild('https', { SERVER_URL: 'https://service.example.com/' });
  });

  test('asks Android only for what it uses, counting what its libraries add', async () => {
    const libraries = (await autolinked('android')).map((name) =>
      readManifest(path.join(root, 'node_modules', name, 'android')),
    );
    const asked = [build.manifest, ...(await Promise.all(libraries))].flatMap((each) => each.asked);

    expect(new Set(asked.filter((name) => !build.manifest.removed.includes(name)))).toEqual(
      new Set([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'CAMERA',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'RECORD_AUDIO',
        'VIBRATE',
      ]),
    );
  });

  test('asks iOS only for what it uses, and says why', () => {
    const purposes = Object.entries(build.infoPlist).filter(([key]) => key.includes('Usage'));
    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('scans serial numbers'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('when you check in'),
      NSMicrophoneUsageDescription: expect.stringContaining('sound to your videos'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('as evidence'),
      // The development client's own, which it takes out of a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
    expect(build.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(Object.keys(build.entitlements)).toEqual([]);
  });

  test('allows no cleartext', () => {
    expect(build.manifest.application.$['android:usesCleartextTraffic']).toBe('false');
    expect(build.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("keeps the app's data out of Android's backups", () => {
    expect(build.manifest.application.$['android:allowBackup']).toBe('false');
  });

  test('tells the app its server, and that it has no maps key', () => {
    expect(build.config.extra).toMatchObject({
      serverUrl: 'https://service.example.com',
      hasMapsKey: false,
    });
    expect(mapsKeyIn(build.manifest)).toBeNull();
  });
});

describe('a build for an http server, with a maps key', () => {
  let build;
  beforeAll(async () => {
    build = await prebuild('http', {
      SERVER_URL: 'http://dev.example.com:3000',
      APP_ID: 'com.example.solar',
      GOOGLE_MAPS_KEY: 'a-maps-key',
    });
  });

  test('allows cleartext', () => {
    expect(build.manifest.application.$['android:usesCleartextTraffic']).toBe('true');
    expect(build.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: { 'dev.example.com': { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
  });

  test('carries its identifier and its key', () => {
    expect(build.config).toMatchObject({
      android: { package: 'com.example.solar' },
      ios: { bundleIdentifier: 'com.example.solar' },
      extra: { hasMapsKey: true },
    });
    expect(mapsKeyIn(build.manifest)).toBe('a-maps-key');
  });
});

test.each(['', 'service.example.com:3000', 'https://service.example.com/api'])(
  'a build with the server address "%s" stops and says what to set',
  async (SERVER_URL) => {
    await expect(expo(['config'], { SERVER_URL })).rejects.toThrow('Set SERVER_URL');
  },
);

test.each(platforms)('%s links the native code of every dependency', async (platform) => {
  const native = ['apps/phone', 'packages/screens']
    .flatMap((folder) => Object.keys(require(path.join(root, folder, 'package.json')).dependencies))
    .filter((name) => existsSync(path.join(root, 'node_modules', name, platform)));

  expect(native).toContain('react-native-screens');
  expect(await autolinked(platform)).toEqual(expect.arrayContaining(native));
});
