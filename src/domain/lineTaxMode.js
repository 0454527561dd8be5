export const TAX_MODES = { DEFAULT: 'default', CUSTOM: 'custom', NONE: 'none' };

/** Returns whether the line uses the proposal's tax rates, its own, or none. */
export function getLineTaxMode({ taxRate, secondTaxRate }) {
  if (taxRate === null && secondTaxRate === null) return TAX_MODES.DEFAULT;
  if (taxRate === '0' && secondTaxRate === '0') return TAX_MODES.NONE;
  return TAX_MODES.CUSTOM;
}
