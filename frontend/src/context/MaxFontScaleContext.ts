import { createContext } from 'react';

import { MAX_FONT_SCALE } from '../constants/typography';

/** Limits large system text. An area that can neither scroll nor stack provides a lower value. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
