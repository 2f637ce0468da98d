import './disableAnimations';
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

import { configure } from '@testing-library/react-native';

import { server } from '../renderApp';
import { TEST_NOW } from '../taskFixtures';
import { killAllApps } from '../TestDevice';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => server.clock.advanceTo(TEST_NOW));
afterEach(killAllApps);
