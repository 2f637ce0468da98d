import { AppRegistry } from 'react-native';

import { registerApp } from '../../frontend/src/registerApp';
import { browserPlatform } from './browserPlatform';
import './preview.css';

registerApp(browserPlatform);
AppRegistry.runApplication('Duebell', { rootTag: document.getElementById('phone') });
