import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { CHROME_FONT_SCALE } from './tokens';

/** True inside a bar that cannot scroll, where text grows no further than `CHROME_FONT_SCALE`. */
export const InChrome = createContext(false);

/** Whether the system's text is so large that words need the whole width of a row. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > CHROME_FONT_SCALE;
