import { readFileSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { DEMO_LOGINS } from '@/dev/demo/logins';

import { BUILD_TIMEOUT_MS, createTemporaryDirectory, runCommand } from './expoCli';

const API_URL = 'https://bluetag.example.org';
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const outputDirectory = createTemporaryDirectory();

function exportBundles(directory, apiUrl) {
  return runCommand(
    ['expo', 'export', '-p', 'ios', '-p', 'android', '--output-dir', directory, '--source-maps'],
    { environment: { EXPO_PUBLIC_API_URL: apiUrl } },
  );
}

function readOutputFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath));
}

beforeAll(async () => {
  await exportBundles(outputDirectory, API_URL);
}, BUILD_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundle;
  let sourcePaths;

  beforeAll(() => {
    const bundlePath = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
    bundle = readOutputFile(bundlePath);
    sourcePaths = JSON.parse(readOutputFile(`${bundlePath}.map`)).sources;
  });

  test('is Hermes bytecode', () => {
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('contains the device adapters', () => {
    expect(sourcePaths).toContain('/adapters/createDeviceAdapters.ts');
  });

  test('contains no development or test code', () => {
    const toolingPattern = /^\/(dev|tests|benchmarks)\/|\.test\.tsx?$/;

    expect(sourcePaths.filter((sourcePath) => toolingPattern.test(sourcePath))).toEqual([]);
  });

  test('contains no library that is meant for Node or the browser', () => {
    const libraryPattern = /\/node_modules\/(ws|react-dom|react-native-web)\//;

    expect(sourcePaths.filter((sourcePath) => libraryPattern.test(sourcePath))).toEqual([]);
  });

  test('contains the API URL', () => {
    expect(bundle.includes(API_URL)).toBe(true);
  });

  test('contains no test login', () => {
    expect(DEMO_LOGINS.filter(({ email }) => bundle.includes(email))).toEqual([]);
  });
});

describe('a release export', () => {
  const unusedDirectory = createTemporaryDirectory();

  test.each([undefined, 'http://bluetag.example.org'])('rejects the API URL %s', async (apiUrl) => {
    await expect(exportBundles(unusedDirectory, apiUrl)).rejects.toThrow(
      'requires an https:// EXPO_PUBLIC_API_URL',
    );
  });
});
