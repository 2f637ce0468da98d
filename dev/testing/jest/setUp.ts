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

// React captures a stack for each element, and Jest's default depth of 100 makes that slow.
Error.stackTraceLimit = 15;

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => server.clock.advanceTo(TEST_NOW));
afterEach(killAllApps);
