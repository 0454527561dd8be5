import { calculateTotals, toStoredTotals } from '../../../src/domain/totals';
import { selectSummaries } from '../../../src/store/slices/historySlice';
import { deleteUnusedLogos } from '../../../src/store/slices/profilesSlice';

const sortById = records =>
  [...records].sort((first, second) => (first.id < second.id ? -1 : 1));

async function expectModelProposals({ selectRows }, model) {
  const rows = await selectRows(
    `SELECT id, number, profileId, status,
       (SELECT count(*) FROM lineItem WHERE proposalId = proposal.id) AS lineItemCount,
       (SELECT count(*) FROM revision WHERE proposalId = proposal.id) AS revisionCount,
       (SELECT count(*) FROM decision JOIN revision ON revision.id = revisionId
        WHERE revision.proposalId = proposal.id) AS decisionCount
     FROM proposal`,
  );
  expect(sortById(rows)).toEqual(sortById(model.proposals));
}

async function expectModelProfiles({ selectRows }, model) {
  const rows = await selectRows('SELECT id FROM companyProfile ORDER BY id');
  expect(rows.map(({ id }) => id)).toEqual([...model.profileIds].sort());
}

async function expectCurrentHistory({ selectRows, store }) {
  const rows = await selectRows(
    'SELECT id, status, displayTotals FROM proposal',
  );
  const summaries = selectSummaries(store.getState()).map(
    ({ id, status, displayTotals }) => ({
      id,
      status,
      displayTotals: JSON.stringify(displayTotals),
    }),
  );
  expect(sortById(summaries)).toEqual(sortById(rows));
}

function expectUniqueNumbers(_app, { issuedNumbers }) {
  expect(issuedNumbers).toEqual([...new Set(issuedNumbers)]);
}

async function expectCurrentTotals({ getProposal }, model) {
  for (const { id } of model.proposals) {
    const proposal = await getProposal(id);
    const totals = calculateTotals(proposal, proposal.selectedLineItemIds);
    expect(proposal).toMatchObject(toStoredTotals(totals));
  }
}

async function expectOneDefaultProfile({ selectRows }, model) {
  expect(
    await selectRows('SELECT id FROM companyProfile WHERE isDefault'),
  ).toHaveLength(Math.min(model.profileIds.length, 1));
}

async function expectNoOrphanedRows({ selectRows }) {
  expect(await selectRows('PRAGMA foreign_key_check')).toEqual([]);
}

async function expectExactlyTheReferencedLogos({
  runThunk,
  selectRows,
  services,
}) {
  // The app runs this at launch, so it must be safe after any step.
  await runThunk(deleteUnusedLogos());
  const references = await selectRows(
    `SELECT logoUri FROM companyProfile
     UNION SELECT senderSnapshot ->> 'logoUri' FROM proposal WHERE senderSnapshot IS NOT NULL
     UNION SELECT snapshot -> 'sender' ->> 'logoUri' FROM revision`,
  );
  expect((await services.logoStorage.listLogos()).sort()).toEqual(
    references.map(({ logoUri }) => logoUri).sort(),
  );
}

/** Each takes the app and the model. The commands' `getExpectedError` checks the free limits. */
export const INVARIANTS = [
  expectModelProposals,
  expectModelProfiles,
  expectCurrentHistory,
  expectUniqueNumbers,
  expectCurrentTotals,
  expectOneDefaultProfile,
  expectNoOrphanedRows,
  expectExactlyTheReferencedLogos,
];
