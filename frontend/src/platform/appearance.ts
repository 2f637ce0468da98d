import { Appearance } from 'react-native';

export interface NativeAppearance {
  /** Themes the views that the OS draws, such as pickers. "unspecified" follows the system. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'unspecified'): void;
}

export const appearanceAdapter: NativeAppearance = {
  setColorScheme: colorScheme => Appearance.setColorScheme(colorScheme),
};
