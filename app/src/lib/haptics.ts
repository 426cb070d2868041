import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Acts on a long press with the tick that confirms it, which a device may be unable to give. */
export const withTick = (act: () => void) => (): void => {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
  act();
};
