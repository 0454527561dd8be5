import { signatureSchema } from '../../src/domain/schemas/signatureSchema';
import { toSignaturePoint } from '../../src/domain/signature';

test.each([
  [{ x: 150, y: 75.2 }, [300, 150]],
  [{ x: -10, y: -10 }, [0, 0]],
  [{ x: 400, y: 400 }, [600, 300]],
])('converts %j on a pad of width 300 to %j', (position, expectedPoint) => {
  expect(toSignaturePoint(position, 300)).toEqual(expectedPoint);
});

test('does not take a tap for a signature', () => {
  const strokes = [
    [
      [100, 100],
      [102, 101],
    ],
  ];

  expect(
    signatureSchema.isValidSync({ signerName: 'Maya Okafor', strokes }),
  ).toBe(false);
});
