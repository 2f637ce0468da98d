import Config from 'react-native-config';

import { createDevicePlatform } from './src/platform/createDevicePlatform';
import { registerApp } from './src/registerApp';

registerApp(createDevicePlatform(Config.API_URL));
