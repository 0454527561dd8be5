// Every color here is a '#RRGGBB' string.

export const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** WCAG 2 level AA for body text. */
const MIN_TEXT_CONTRAST = 4.5;
const DARKENING_STEP = 0.02;

function parseChannels(hex) {
  return [1, 3, 5].map(offset => parseInt(hex.slice(offset, offset + 2), 16));
}

function formatChannels(channels) {
  const digits = channels.map(channel => channel.toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

function getRelativeLuminance(hex) {
  const [red, green, blue] = parseChannels(hex).map(channel => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(firstHex, secondHex) {
  const luminances = [firstHex, secondHex].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** `secondWeight` runs from 0, which gives `firstHex`, to 1, which gives `secondHex`. */
export function mixColors(firstHex, secondHex, secondWeight) {
  const secondChannels = parseChannels(secondHex);
  return formatChannels(
    parseChannels(firstHex).map((channel, index) =>
      Math.round(channel + (secondChannels[index] - channel) * secondWeight),
    ),
  );
}

/** Returns white where it is legible on `backgroundHex`. Where it is not, black always is. */
export function getTextColorOn(backgroundHex) {
  return getContrastRatio(WHITE, backgroundHex) >= MIN_TEXT_CONTRAST
    ? WHITE
    : BLACK;
}

/** Returns `textHex`, darkened just enough to be legible on the light `backgroundHex`. */
export function darkenUntilLegible(textHex, backgroundHex) {
  for (let weight = 0; weight < 1; weight += DARKENING_STEP) {
    const color = mixColors(textHex, BLACK, weight);
    if (getContrastRatio(color, backgroundHex) >= MIN_TEXT_CONTRAST) {
      return color;
    }
  }
  return BLACK;
}
