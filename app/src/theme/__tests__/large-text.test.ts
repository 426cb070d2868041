import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useLargeText } from '../large-text';

it.each([
  [320, 1, false],
  [320, 1.3, true],
  [390, 1.3, false],
  [820, 1.5, true],
])(
  'on a screen %d wide, text at %d times its size counts as large: %s',
  (width, fontScale, large) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
    expect(renderHook(useLargeText).result.current).toBe(large);
  },
);
