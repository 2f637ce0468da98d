import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { listBundleErrors, listSettingErrors } from './releaseChecks.mjs';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

describe('listBundleErrors', () => {
  const validBundle = { sourcePaths: [], sourceByteCount: 5_499_999 };

  it('accepts a bundle just below the size limit', () => {
    expect(listBundleErrors(validBundle)).toEqual([]);
  });

  it('rejects a bundle of 5.5 MB', () => {
    expect(listBundleErrors({ ...validBundle, sourceByteCount: 5_500_000 })).toEqual([
      expect.stringContaining('sourceByteCount'),
    ]);
  });

  it('rejects a file from dev/', () => {
    const sourcePaths = [path.join(REPOSITORY_DIRECTORY, 'dev/testLogin.tsx')];

    expect(listBundleErrors({ ...validBundle, sourcePaths })).toEqual([
      expect.stringContaining('testLogin.tsx'),
    ]);
  });

  it("accepts a file from a package's own dev directory", () => {
    const sourcePaths = [path.join(REPOSITORY_DIRECTORY, 'node_modules/example/dev/index.js')];

    expect(listBundleErrors({ ...validBundle, sourcePaths })).toEqual([]);
  });
});

describe('listSettingErrors', () => {
  const API_URL = 'https://api.example.com';

  it.each([
    ['ios', { API_URL }],
    ['android', { API_URL, GOOGLE_WEB_CLIENT_ID: 'client-id' }],
  ])('accepts the required settings of %s', (platform, settings) => {
    expect(listSettingErrors(settings, platform)).toEqual([]);
  });

  it.each([undefined, '', 'https://', 'http://api.example.com'])('rejects API_URL %j', apiUrl => {
    expect(listSettingErrors({ API_URL: apiUrl }, 'ios')).toEqual(['API_URL must be an https URL']);
  });

  it('requires GOOGLE_WEB_CLIENT_ID on Android', () => {
    expect(listSettingErrors({ API_URL }, 'android')).toEqual([
      'GOOGLE_WEB_CLIENT_ID is required on Android',
    ]);
  });
});
