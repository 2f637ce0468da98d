/** The entry point of debug builds on a phone: the real adapters, with a test login. */
import Config from 'react-native-config';

import { createDevicePlatform } from '../../frontend/src/platform/createDevicePlatform';
import { registerApp } from '../../frontend/src/registerApp';
import { testLogin } from '../testLogin';

const DEFAULT_API_URL = 'http://localhost:3000';

registerApp(createDevicePlatform(Config.DEV_API_URL || DEFAULT_API_URL, testLogin));
