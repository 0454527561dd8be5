import fc from 'fast-check';
import {
  lineItemArbitrary,
  percentArbitrary,
  PROPERTY_OPTIONS,
} from '../../support/arbitraries';
import { injectWriteFailure } from '../../support/databaseFaults';
import { createLineItem, createTestStore } from '../../support/storeFixtures';
import { COMMANDS, createModel } from './commands';
import { INVARIANTS } from './invariants';

// Listed again, so that sequences build up data more often than they remove it.
const FREQUENT_COMMAND_NAMES = [
  'createProfile',
  'createProposal',
  'createProposal',
  'changeStatus',
  'changeStatus',
];

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(
    ...Object.keys(COMMANDS),
    ...FREQUENT_COMMAND_NAMES,
  ),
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
  // Most commands have fewer statements than this, and then no write fails.
  failingStatementIndex: fc.noBias(fc.nat(40)),
});

async function runStep(app, model, step) {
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
  if (!fault.hasFailed) expect(error?.code ?? error).toBe(expectedError);
}

test('keeps every invariant through random sequences of commands and failed writes', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
    async steps => {
      const app = await createTestStore();
      const model = createModel();

      for (const step of steps) {
        await runStep(app, model, step);
        for (const checkInvariant of INVARIANTS)
          await checkInvariant(app, model);
      }
    },
  );

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
});
