import Config from 'react-native-config';

import { initializeCrashReporter } from './src/platform/crashReporter';
import { createDevicePlatform } from './src/platform/createDevicePlatform';
import { signInAdapter } from './src/platform/nativeSignIn';
import { registerApp } from './src/registerApp';

initializeCrashReporter(Config.SENTRY_DSN);
registerApp(createDevicePlatform(Config.API_URL, signInAdapter));
