import { AppRegistry } from 'react-native';

import { registerApp } from '../../frontend/src/registerApp';
import { AlertPanel } from './AlertPanel';
import { browserPlatform } from './browserPlatform';
import './preview.css';

registerApp(browserPlatform);
AppRegistry.runApplication('Duebell', { rootTag: document.getElementById('phone') });

AppRegistry.registerComponent('AlertPanel', () => () => <AlertPanel platform={browserPlatform} />);
AppRegistry.runApplication('AlertPanel', { rootTag: document.getElementById('alerts') });
