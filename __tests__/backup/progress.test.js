import {
  createProgressReporter,
  splitProgress,
} from '../../src/backup/progress';

test('maps the progress of a step onto its share of the whole', () => {
  const reportProgress = jest.fn();
  const [, reportSecondStep] = splitProgress(reportProgress, [1, 3]);

  reportSecondStep(0.5);

  expect(reportProgress).toHaveBeenCalledWith(0.625);
});

test('lets pending timers run', async () => {
  const handleTimeout = jest.fn();
  setTimeout(handleTimeout);

  await createProgressReporter()(0.5);

  expect(handleTimeout).toHaveBeenCalled();
});
