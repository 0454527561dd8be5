/**
 * A signature is `{ signerName, signedOn, strokes }`. `signedOn` is a calendar
 * date, and each stroke is a list of `[x, y]` points inside this view box.
 */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 300 };

/** Returns SVG path data. Coordinates pass through Math.round, so only numbers reach the markup. */
export function buildSignaturePath(strokes) {
  'worklet';
  return (
    strokes
      .map(stroke =>
        stroke.map(([x, y]) => `${Math.round(x)} ${Math.round(y)}`),
      )
      // Repeating the first point makes a single tap draw a dot.
      .map(points => `M${points[0]}L${points.join('L')}`)
      .join('')
  );
}

/** Converts a position on a pad of `padWidth` to the nearest point inside the view box. */
export function toSignaturePoint({ x, y }, padWidth) {
  'worklet';
  const { width, height } = SIGNATURE_VIEW_BOX;
  const convertCoordinate = (coordinate, maximum) =>
    Math.min(Math.max(Math.round((coordinate * width) / padWidth), 0), maximum);
  return [convertCoordinate(x, width), convertCoordinate(y, height)];
}
