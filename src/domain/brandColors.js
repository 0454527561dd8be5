import { DEFAULT_BRAND_COLOR } from './profile';

/** The palette of the profile form, by the key of each color's translated name. */
export const BRAND_COLORS = {
  navy: DEFAULT_BRAND_COLOR,
  blue: '#1D4FB0',
  teal: '#155E63',
  green: '#2E7D32',
  gold: '#D4AF37',
  orange: '#C2410C',
  red: '#B42318',
  pink: '#BE185D',
  purple: '#6B3FA0',
  gray: '#4B5260',
};

/** Returns '#RRGGBB' for three or six hex digits, with or without '#', or null for other text. */
export function parseColorInput(text) {
  const compactText = text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  const digits = compactText.match(/^#*([0-9A-F]{3}|[0-9A-F]{6});?$/)?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
