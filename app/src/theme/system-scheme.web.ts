// Not `Appearance`: the router reads its media query at every render, and Chromium drops the
// change event of a query that is read first.
const dark = matchMedia('(prefers-color-scheme: dark)');

export function followSystemScheme(onScheme: (isDark: boolean) => void): void {
  onScheme(dark.matches);
  dark.addEventListener('change', ({ matches }) => onScheme(matches));
}
