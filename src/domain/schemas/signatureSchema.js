import { mixed, object } from 'yup';
import { createOptionalTextSchema } from './textSchemas';

// In view box units. A finger that moves less than this only tapped the pad.
const MIN_STROKE_DISTANCE = 20;

function isLineStroke([[startX, startY], ...points]) {
  return points.some(
    ([x, y]) => Math.hypot(x - startX, y - startY) >= MIN_STROKE_DISTANCE,
  );
}

export const signatureSchema = object({
  // Its own code, as the client is addressed formally in every language.
  signerName: createOptionalTextSchema().required({
    code: 'missingSignerName',
  }),
  strokes: mixed().test({
    message: { code: 'missingSignature' },
    test: strokes => strokes.some(isLineStroke),
  }),
});
