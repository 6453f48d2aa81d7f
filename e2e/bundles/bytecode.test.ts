import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { expo, phoneApp, platforms, temporaryFolder } from './expo';

const HERMES_MAGIC = 'c61fbc03c103191f';

/** In Node and Chromium, where the other tests run, but not on a phone. */
const MISSING_FROM_HERMES =
  /\bIntl\.(?!DateTimeFormat|NumberFormat|Collator)\w+|\bcrypto\.(subtle|randomUUID|getRandomValues)|\bArray\.fromAsync|\bJoi\.binary/g;

const output = await temporaryFolder();

beforeAll(async () => {
  await expo(['export', '--source-maps', '--output-dir', output], {
    SERVER_URL: 'https://service.example.com',
  });
});

function readJson(file: string) {
  return JSON.parse(readFileSync(path.join(output, file), 'utf8'));
}

describe.each(platforms)('the %s bundle', (platform) => {
  let bytecode: Buffer;
  /** The text of each file in the bundle, by its path from the repository's root. */
  let sources: Map<string, string>;
  const pathsLike = (pattern: RegExp) => [...sources.keys()].filter((each) => pattern.test(each));

  beforeAll(() => {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const map = readJson(`${bundle}.map`);
    bytecode = readFileSync(path.join(output, bundle));
    sources = new Map(map.sources.map((source, index) => [source, map.sourcesContent[index]]));
  });

  test('is Hermes bytecode', () => {
    console.log(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB, ${sources.size} modules`);
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds every phone adapter', () => {
    const adapters = readdirSync(path.join(phoneApp, 'src'), { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!\.test|\.d)\.tsx?$/.test(file))
      .map((file) => `/apps/phone/src/${file}`);
    expect(pathsLike(/^\/apps\/phone\/src\//).toSorted()).toEqual(adapters.toSorted());
  });

  test.each([
    '@react-native-async-storage/async-storage',
    'expo-location',
    'expo-notifications',
    'expo-secure-store',
    'react-native-maps',
    'react-native-view-shot',
    'react-native-vision-camera',
    'react-native-vision-camera-barcode-scanner',
  ])('holds %s', (library) => {
    expect(pathsLike(new RegExp(`/node_modules/${library}/`))).not.toEqual([]);
  });

  test('holds no browser adapter, stand-in, test or server code', () => {
    expect(pathsLike(/^\/(apps\/(web|server)|dev|e2e|bench)\/|\.test\.tsx?$/)).toEqual([]);
    expect(pathsLike(/\/node_modules\/(zxing-wasm|leaflet|react-native-web)\//)).toEqual([]);
  });

  test('uses nothing that Hermes lacks', () => {
    const uses = pathsLike(/^\/(apps|packages)\/.*\.tsx?$/).flatMap((file) =>
      (sources.get(file).match(MISSING_FROM_HERMES) ?? []).map((use) => `${file}: ${use}`),
    );
    expect(uses).toEqual([]);
    expect(pathsLike(/core-js\/modules\/es\.array\.to-sorted/)).toHaveLength(1);
  });
});
