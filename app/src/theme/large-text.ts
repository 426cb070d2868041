import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { CHROME_FONT_SCALE } from './tokens';

/** True inside a bar that cannot scroll, where text grows no further than `CHROME_FONT_SCALE`. */
export const InChrome = createContext(false);

/** The least width, in points of unscaled text, in which a row holds more than its words. */
const ROOMY_WIDTH = 290;

/** Whether the system's text is so large, for this screen, that words need the whole width of a row. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale > CHROME_FONT_SCALE || width / fontScale < ROOMY_WIDTH;
}
