/** Gradle and Xcode run this in a release build. Its argument is "android" or "ios". */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { listSettingErrors } from './releaseChecks.mjs';

// react-native-config selects its file in the same way.
const settingsPath = path.resolve(import.meta.dirname, '..', process.env.ENVFILE || '.env');
const settings = existsSync(settingsPath) ? parseEnv(readFileSync(settingsPath, 'utf8')) : {};

for (const error of listSettingErrors(settings, process.argv[2])) {
  console.error(`error: ${settingsPath}: ${error}`);
  process.exitCode = 1;
}
