import fc from 'fast-check';
import {
  lineItemArbitrary,
  percentArbitrary,
  PROPERTY_OPTIONS,
} from '../../support/arbitraries';
import { injectWriteFailure } from '../../support/databaseFaults';
import { createLineItem, createTestStore } from '../../support/storeFixtures';
import { COMMANDS } from './commands';
import { INVARIANTS } from './invariants';
import { createModel } from './model';

// A name is repeated to raise its frequency, so that sequences add more data than they remove.
const WEIGHTED_COMMAND_NAMES = [
  ...Object.keys(COMMANDS),
  'createProfile',
  'createProposal',
  'changeStatus',
  'changeStatus',
  'changeStatus',
  'replaceLogo',
  'restoreBackup',
];

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...WEIGHTED_COMMAND_NAMES),
  choice: fc.nat(1000),
  isDefault: fc.boolean(),
  content: fc.record({
    title: fc.constant('Website redesign'),
    clientName: fc.constantFrom('Acme Ltd', 'Harbor Coffee Co.'),
    taxRate: percentArbitrary,
    pricesIncludeTax: fc.boolean(),
    overallDiscountPct: fc.option(percentArbitrary),
    lineItems: fc.array(
      fc
        .tuple(lineItemArbitrary, fc.boolean())
        .map(([line, isOptional]) => createLineItem({ ...line, isOptional })),
      { minLength: 1, maxLength: 3 },
    ),
  }),
  // An edit has a few statements and a restore about 20. Past the last one, no write fails.
  failingStatementIndex: fc.oneof(
    { arbitrary: fc.nat(3), weight: 1 },
    { arbitrary: fc.nat(80), weight: 5 },
  ),
});

async function runAndCheckStep(app, model, step) {
  const {
    run,
    canRun = () => true,
    getExpectedError,
  } = COMMANDS[step.commandName];
  if (!canRun(model)) return;

  const expectedError = getExpectedError?.(model, step);
  const fault = await injectWriteFailure(
    app.services,
    step.failingStatementIndex,
  );
  const [{ reason: error }] = await Promise.allSettled([run(app, model, step)]);
  fault.cancel();

  if (fault.hasFailed) expect(error?.message).toContain('Injected failure');
  else expect(error?.code ?? error).toBe(expectedError);
  for (const checkInvariant of INVARIANTS) await checkInvariant(app, model);
}

test('keeps every invariant through random sequences of commands and failed writes', async () => {
  const property = fc.asyncProperty(
    fc.noBias(fc.array(stepArbitrary, { maxLength: 100, size: 'max' })),
    async steps => {
      const app = await createTestStore();
      const model = createModel();
      // Most commands need a profile and a proposal.
      await COMMANDS.createProfile.run(app, model, { isDefault: true });
      await COMMANDS.createProposal.run(app, model, { choice: 0 });

      for (const step of steps) await runAndCheckStep(app, model, step);
    },
  );

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
});
