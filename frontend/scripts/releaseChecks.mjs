import path from 'node:path';

const SOURCE_BYTE_COUNT_LIMIT = 5_500_000;
const DEV_DIRECTORY = path.resolve(import.meta.dirname, '../../dev');

/** Returns one message for each reason why a bundle must not be released. Paths are absolute. */
export function listBundleErrors({ sourcePaths, sourceByteCount }) {
  const errors = sourcePaths
    .filter(sourcePath => sourcePath.startsWith(DEV_DIRECTORY + path.sep))
    .map(sourcePath => `the bundle contains the development file ${sourcePath}`);
  if (sourceByteCount >= SOURCE_BYTE_COUNT_LIMIT) {
    errors.push(
      `sourceByteCount is ${sourceByteCount} and must be below ${SOURCE_BYTE_COUNT_LIMIT}`,
    );
  }
  return errors;
}

/** Returns one message for each value of .env that is invalid in a release for `platform`. */
export function listSettingErrors(settings, platform) {
  const errors = [];
  if (!URL.canParse(settings.API_URL) || new URL(settings.API_URL).protocol !== 'https:') {
    errors.push('API_URL must be an https URL');
  }
  if (platform === 'android' && !settings.GOOGLE_WEB_CLIENT_ID) {
    errors.push('GOOGLE_WEB_CLIENT_ID is required on Android');
  }
  return errors;
}
