import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { SparseScreen } from '../components/SparseScreen/SparseScreen';
import { Spinner } from '../components/Spinner/Spinner';
import type { Palette } from '../constants/palette';
import { usePalette } from '../hooks/usePalette';
import { useStoreSelector } from '../hooks/useStoreSelector';
import { LoadFailureScreen } from '../screens/LoadFailure/LoadFailureScreen';
import { PermissionsScreen } from '../screens/Permissions/PermissionsScreen';
import type { SignedInRoutes } from './routes';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';
import { useAlertDestination } from './useAlertDestination';

function buildNavigationTheme({ isDark, background, action }: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background, primary: action },
  };
}

function SignedInNavigation({ theme }: { theme: Theme }): ReactElement {
  const navigator = useNavigationContainerRef<SignedInRoutes>();
  const [isReady, setIsReady] = useState(false);
  useAlertDestination(navigator, isReady);
  return (
    <NavigationContainer ref={navigator} theme={theme} onReady={() => setIsReady(true)}>
      <SignedInStack />
    </NavigationContainer>
  );
}

/** Shows the stack that matches the session's status. */
export function SessionNavigation(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => buildNavigationTheme(palette), [palette]);
  const sessionStatus = useStoreSelector(state => state.account.sessionStatus);
  const hasPermissionSteps = useStoreSelector(state => state.permissions.stepNames.length > 0);
  if (sessionStatus === 'loading') {
    return (
      <SparseScreen>
        <Spinner />
      </SparseScreen>
    );
  }
  if (sessionStatus === 'loadFailed') {
    return <LoadFailureScreen />;
  }
  if (sessionStatus === 'signedIn') {
    return hasPermissionSteps ? <PermissionsScreen /> : <SignedInNavigation theme={theme} />;
  }
  return (
    <NavigationContainer theme={theme}>
      <SignedOutStack />
    </NavigationContainer>
  );
}
