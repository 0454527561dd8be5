import {
  darkenUntilLegible,
  getTextColorOn,
  mixColors,
  WHITE,
} from '../../domain/colors';
import { DEFAULT_BRAND_COLOR, isHexColor } from '../../domain/profile';
import { css } from '../html';

const TINT_WHITE_WEIGHT = 0.925;

/** `brandColor` may come from a restored file, so anything but a hex color is replaced. */
export function buildColorStyles(brandColor) {
  const fillColor = isHexColor(brandColor) ? brandColor : DEFAULT_BRAND_COLOR;
  const tintColor = mixColors(fillColor, WHITE, TINT_WHITE_WEIGHT);
  return css`
    :root {
      --text: #141c2b;
      --muted-text: #5b6370;
      --divider: #dcdfe4;
      --brand-fill: ${fillColor};
      --on-brand-fill: ${getTextColorOn(fillColor)};
      --brand-tint: ${tintColor};
      --brand-text: ${darkenUntilLegible(fillColor, tintColor)};
    }
  `;
}
