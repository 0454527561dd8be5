import { withTimeout } from '../../src/domain/timeout';

jest.useFakeTimers();

test('resolves with the result of a promise that settles in time', async () => {
  await expect(
    withTimeout(Promise.resolve('printed'), 1000, 'print'),
  ).resolves.toBe('printed');
});

test('rejects once the timeout has elapsed', async () => {
  const result = withTimeout(new Promise(() => {}), 1000, 'print');

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toThrow('print exceeded timeoutMs=1000');
});
