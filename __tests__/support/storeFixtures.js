import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { LINE_ITEM_DEFAULTS } from '../../src/domain/proposal';
import { STATUS } from '../../src/domain/status';
import { createStore } from '../../src/store/createStore';
import { createProfile } from '../../src/store/slices/profilesSlice';
import {
  changeProposalStatus,
  createProposal,
  loadProposal,
  updateProposal,
} from '../../src/store/slices/proposalsSlice';
import { loadAppData } from '../../src/store/slices/startupSlice';
import { refreshPremiumStatus } from '../../src/store/thunks/premiumThunks';

/** Returns a line of 1 × 100.00. */
export function createLineItem(fields) {
  return {
    ...LINE_ITEM_DEFAULTS,
    id: randomUUID(),
    description: 'Design',
    unitPrice: 10000,
    ...fields,
  };
}

/** Returns the lines "Line 1" to "Line `lineCount`". */
export function createNumberedLines(lineCount) {
  return Array.from({ length: lineCount }, (_value, index) =>
    createLineItem({ description: `Line ${index + 1}` }),
  );
}

/**
 * Starts a store on `services`, with helpers that go through the real thunks.
 * A screen test arranges its data here and then renders the app on the same services.
 */
export async function createTestStore(services = createFakeServices()) {
  const store = createStore(services);
  const runThunk = thunk => store.dispatch(thunk).unwrap();
  await runThunk(loadAppData());
  await store.dispatch(refreshPremiumStatus());

  const getProposal = proposalId => runThunk(loadProposal(proposalId));
  const editProposal = (proposalId, changes) =>
    runThunk(updateProposal({ proposalId, changes }));
  const markProposal = (proposalId, status, acceptance) =>
    runThunk(changeProposalStatus({ proposalId, status, ...acceptance }));

  /** Returns the id of a new profile, by default in GBP without tax. */
  async function addProfile(fields) {
    const { profileId } = await runThunk(
      createProfile({ name: 'Northline Studio', currency: 'GBP', ...fields }),
    );
    return profileId;
  }

  /** Returns a new exportable proposal from the default profile, which is created if there is none. */
  async function addProposal({
    status = STATUS.DRAFT,
    profileId,
    ...content
  } = {}) {
    const senderId =
      profileId ?? store.getState().profiles[0]?.id ?? (await addProfile());
    const { id } = await runThunk(createProposal(senderId));
    await editProposal(id, {
      title: 'Website redesign',
      clientName: 'Harbor Coffee Co.',
      lineItems: [createLineItem()],
      ...content,
    });
    if (status !== STATUS.DRAFT) await markProposal(id, STATUS.SENT);
    if (status === STATUS.ACCEPTED || status === STATUS.DECLINED)
      await markProposal(id, status);
    return getProposal(id);
  }

  /** Runs a thunk that exports a PDF, and returns the HTML that it printed. */
  async function exportHtml(exportThunk) {
    const { uri } = await runThunk(exportThunk);
    return services.pdfPrinter.jobsByUri.get(uri).html;
  }

  async function selectRows(sql, parameters) {
    const connection = await services.databaseDriver.open();
    return connection.getAllAsync(sql, parameters);
  }

  return {
    store,
    services,
    runThunk,
    addProfile,
    addProposal,
    getProposal,
    editProposal,
    markProposal,
    exportHtml,
    selectRows,
  };
}

export function createPremiumTestStore() {
  return createTestStore(
    createFakeServices({ billing: createFakeBilling({ isPremium: true }) }),
  );
}
