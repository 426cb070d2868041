export const lightPalette = {
  page: '#eef2f7',
  card: '#ffffff',
  sunken: '#f5f7fa',
  border: '#dfe4ec',
  text: '#111827',
  muted: '#5b6472',
  brand: '#0055c7',
  pending: '#55739e',
  onBrand: '#ffffff',
  gradient: ['#0055c7', '#2071dc'] as readonly [string, string],
  /** Darkens the gradient, so white text on it only gains contrast. */
  onBrandWell: 'rgba(0, 24, 72, 0.22)',
  accent: '#0055c7',
  accentTint: '#e6eff9',
  danger: '#c62828',
  dangerTint: '#fdecec',
  dangerFill: '#c62828',
  success: '#177245',
  successTint: '#e8f4ed',
  warning: '#8a5200',
  warningTint: '#fdf4e3',
  switchOff: '#8590a2',
  toast: '#111827',
  onToast: '#ffffff',
  toastAction: '#8fbcff',
  scrim: 'rgba(9, 17, 33, 0.5)',
  cardShadow: '0 2px 12px rgba(0, 60, 140, 0.10)',
  buttonShadow: '0 6px 16px rgba(0, 85, 199, 0.30)',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  page: '#0b1220',
  card: '#162033',
  sunken: '#0f1828',
  border: '#2a3850',
  text: '#eef2f8',
  muted: '#a0adc0',
  brand: '#1f6ad0',
  pending: '#2b4266',
  onBrand: '#ffffff',
  gradient: ['#0c3577', '#17529f'],
  onBrandWell: 'rgba(0, 10, 36, 0.30)',
  accent: '#8fbcff',
  accentTint: '#1a2f52',
  danger: '#ff9b94',
  dangerTint: '#3d1d24',
  dangerFill: '#c62828',
  success: '#6fd6a0',
  successTint: '#13332b',
  warning: '#f3c26b',
  warningTint: '#382c16',
  switchOff: '#65748c',
  toast: '#eef2f8',
  onToast: '#111827',
  toastAction: '#0055c7',
  scrim: 'rgba(0, 0, 0, 0.62)',
  cardShadow: '0 2px 12px rgba(0, 0, 0, 0.35)',
  buttonShadow: '0 6px 16px rgba(0, 0, 0, 0.40)',
};

/** A faint outline in a tone's ink, as its tint alone is lost on the page. */
export const edgeOf = (ink: string) => ({ borderWidth: 1, borderColor: `${ink}26` });

export type Tone = 'accent' | 'neutral' | 'danger' | 'success' | 'warning';

/** A tone's text colour, and the ground that it sits on. */
export const toneColors = (palette: Palette, tone: Tone): { ink: string; tint: string } =>
  tone === 'neutral'
    ? { ink: palette.muted, tint: palette.page }
    : { ink: palette[tone], tint: palette[`${tone}Tint`] };
