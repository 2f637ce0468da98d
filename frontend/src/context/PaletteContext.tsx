import { createContext, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/palette';
import { useServices } from '../hooks/useServices';
import { useStoreSelector } from '../hooks/useStoreSelector';
import { selectSettings } from '../redux/selectors/accountSelectors';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function PaletteProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useStoreSelector(state => selectSettings(state).theme);
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const { appearance } = useServices().platform;

  // Native dialogs follow the app's color scheme and not the palette.
  useEffect(() => {
    appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [appearance, theme]);

  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
