const POINT_COUNT = 200;
const LOOP_COUNT = 6;

/** Slanted loops that shrink from left to right. */
function createLoopStroke() {
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const progress = index / POINT_COUNT;
    const angle = progress * LOOP_COUNT * 2 * Math.PI;
    const height = (15 + 90 * (1 - progress) ** 3) * (1 - Math.cos(angle));
    const x = 40 + progress * 480 + 30 * Math.sin(angle) + height * 0.3;
    return [Math.round(x), Math.round(240 - height)];
  });
}

export function createSampleSignature() {
  const underlineStroke = [
    [90, 275],
    [540, 255],
  ];
  return {
    signerName: 'Maya Okafor',
    signedOn: '2027-01-12',
    strokes: [createLoopStroke(), underlineStroke],
  };
}
