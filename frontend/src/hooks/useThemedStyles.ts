import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';

import type { Palette } from '../constants/palette';
import { usePalette } from './usePalette';

type StyleBuilder<Styles> = (palette: Palette) => Styles;

/** Returns a builder that creates its style sheet once for each palette. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: StyleBuilder<Styles>,
): StyleBuilder<Styles> {
  return weakMapMemoize((palette: Palette) => StyleSheet.create(buildStyles(palette)));
}

export function useThemedStyles<Styles>(buildStyles: StyleBuilder<Styles>): Styles {
  return buildStyles(usePalette());
}
