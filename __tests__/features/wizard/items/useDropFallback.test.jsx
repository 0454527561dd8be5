import { act, renderHook } from '@testing-library/react-native';
import { useDropFallback } from '../../../../src/features/wizard/hooks/items/useDropFallback';

const MOVE = { from: 1, to: 2 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function releaseRow(move) {
  const onMove = jest.fn();
  const { result } = renderHook(() => useDropFallback(onMove));
  result.current.onDragEnd(move);
  return { onMove, reportReorder: () => result.current.onReorder(move) };
}

test('moves a row for which the list reports no reorder', async () => {
  const { onMove } = releaseRow(MOVE);

  await advanceTimers(1000);

  expect(onMove.mock.calls).toEqual([[MOVE]]);
});

test.each([200, 1000])(
  'moves a row once when the list reports its reorder after %d ms',
  async delayMs => {
    const { onMove, reportReorder } = releaseRow(MOVE);

    await advanceTimers(delayMs);
    reportReorder();
    await advanceTimers(1000);

    expect(onMove.mock.calls).toEqual([[MOVE]]);
  },
);

test('ignores a row released at its own index', async () => {
  const { onMove } = releaseRow({ from: 1, to: 1 });

  await advanceTimers(1000);

  expect(onMove).not.toHaveBeenCalled();
});
