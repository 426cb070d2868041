import { Appearance } from 'react-native';

/** Tells whether the system is dark: now, and at each change. */
export function followSystemScheme(onScheme: (isDark: boolean) => void): void {
  onScheme(Appearance.getColorScheme() === 'dark');
  Appearance.addChangeListener(({ colorScheme }) => onScheme(colorScheme === 'dark'));
}
