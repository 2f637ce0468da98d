import { useContext } from 'react';

import type { Palette } from '../constants/palette';
import { PaletteContext } from '../context/PaletteContext';

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
