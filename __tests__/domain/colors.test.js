import fc from 'fast-check';
import {
  darkenUntilLegible,
  getContrastRatio,
  getTextColorOn,
  mixColors,
} from '../../src/domain/colors';
import { PROPERTY_OPTIONS } from '../support/arbitraries';

const hexColorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#ffffff', '#000000', 21],
  ['#767676', '#FFFFFF', 4.54],
  ['#155E63', '#155E63', 1],
])('rates the contrast of %s and %s as %d', (firstHex, secondHex, expected) => {
  expect(getContrastRatio(firstHex, secondHex)).toBeCloseTo(expected);
});

test('mixes colors channel by channel', () => {
  expect(mixColors('#FF0000', '#0000FF', 0.2)).toBe('#CC0033');
});

test.each([
  ['#0B1B32', '#FFFFFF'],
  ['#FFF3A3', '#000000'],
])('sets text on %s in %s', (backgroundHex, expected) => {
  expect(getTextColorOn(backgroundHex)).toBe(expected);
});

test('finds a legible text color on any background', () => {
  fc.assert(
    fc.property(hexColorArbitrary, hex => {
      expect(getContrastRatio(getTextColorOn(hex), hex)).toBeGreaterThanOrEqual(
        4.5,
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

test('does not darken a color that is legible', () => {
  expect(darkenUntilLegible('#155E63', '#FFFFFF')).toBe('#155E63');
});

test('darkens any color until it is legible on a light background', () => {
  fc.assert(
    fc.property(hexColorArbitrary, hex => {
      expect(
        getContrastRatio(darkenUntilLegible(hex, '#ECECEC'), '#ECECEC'),
      ).toBeGreaterThanOrEqual(4.5);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});
