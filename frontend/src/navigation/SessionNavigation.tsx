import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { SparseScreen } from '../components/SparseScreen/SparseScreen';
import { Spinner } from '../components/Spinner/Spinner';
import type { Palette } from '../constants/palette';
import { usePalette } from '../hooks/usePalette';
import { useStoreSelector } from '../hooks/useStoreSelector';
import { LoadFailureScreen } from '../screens/LoadFailure/LoadFailureScreen';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

function buildNavigationTheme({ isDark, background, action }: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background, primary: action },
  };
}

/** Shows the stack that matches the session's status. */
export function SessionNavigation(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => buildNavigationTheme(palette), [palette]);
  const sessionStatus = useStoreSelector(state => state.account.sessionStatus);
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
  return (
    <NavigationContainer theme={theme}>
      {sessionStatus === 'signedIn' ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
