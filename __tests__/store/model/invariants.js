import { calculateTotals } from '../../../src/domain/totals';
import { selectSummaries } from '../../../src/store/slices/historySlice';
import { deleteUnusedLogos } from '../../../src/store/slices/profilesSlice';

const listSortedIds = records => records.map(({ id }) => id).sort();

async function expectRecordsToMatchModel({ selectRows, store }, model) {
  const expectedProposalIds = listSortedIds(model.proposals);
  expect(listSortedIds(await selectRows('SELECT id FROM proposal'))).toEqual(
    expectedProposalIds,
  );
  expect(listSortedIds(selectSummaries(store.getState()))).toEqual(
    expectedProposalIds,
  );
  expect(
    listSortedIds(await selectRows('SELECT id FROM companyProfile')),
  ).toEqual([...model.profileIds].sort());
}

function expectUniqueNumbers(_app, { issuedNumbers }) {
  expect(issuedNumbers).toEqual([...new Set(issuedNumbers)]);
}

async function expectCurrentTotals({ getProposal }, model) {
  for (const { id } of model.proposals) {
    const proposal = await getProposal(id);
    const { subtotal, discountTotal, taxTotal, total } = calculateTotals(
      proposal,
      proposal.selectedLineItemIds,
    );
    expect(proposal).toMatchObject({
      subtotal,
      discountTotal,
      taxTotal,
      total,
    });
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

/** Each takes the app and the model. */
export const INVARIANTS = [
  expectRecordsToMatchModel,
  expectUniqueNumbers,
  expectCurrentTotals,
  expectOneDefaultProfile,
  expectNoOrphanedRows,
  expectExactlyTheReferencedLogos,
];
