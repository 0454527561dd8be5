import {
  createProfile,
  deleteProfile,
  updateProfile,
} from '../../src/store/slices/profilesSlice';
import {
  changeProposalStatus,
  createProposal,
  deleteProposal,
  duplicateProposal,
  finishProposal,
  updateDocumentOptions,
  updateProposal,
} from '../../src/store/slices/proposalsSlice';
import { exportProposalPdf } from '../../src/store/thunks/exportThunks';
import { dumpDatabase, injectWriteFailure } from '../support/databaseFaults';
import {
  createLineItem,
  createPremiumTestStore,
} from '../support/storeFixtures';

const WRITES = {
  createProfile: () => createProfile({ name: 'Third', isDefault: true }),
  updateProfile: ({ profileId }) =>
    updateProfile({ profileId, changes: { isDefault: true } }),
  deleteProfile: ({ profileId }) => deleteProfile(profileId),
  createProposal: ({ profileId }) => createProposal(profileId),
  duplicateProposal: ({ draftId }) => duplicateProposal(draftId),
  updateProposal: ({ acceptedId }) =>
    updateProposal({
      proposalId: acceptedId,
      changes: { lineItems: [createLineItem()] },
    }),
  updateDocumentOptions: ({ draftId }) =>
    updateDocumentOptions({
      proposalId: draftId,
      changes: { design: 'classic' },
    }),
  finishProposal: ({ draftId }) => finishProposal(draftId),
  exportProposalPdf: ({ draftId }) => exportProposalPdf(draftId),
  sendProposal: ({ draftId }) =>
    changeProposalStatus({ proposalId: draftId, status: 'Sent' }),
  correctDecision: ({ acceptedId }) =>
    changeProposalStatus({ proposalId: acceptedId, status: 'Declined' }),
  deleteProposal: ({ acceptedId }) => deleteProposal(acceptedId),
};

test.each(Object.entries(WRITES))(
  '%s changes nothing when any one of its statements fails',
  async (_name, createAction) => {
    const { addProfile, addProposal, services, store } =
      await createPremiumTestStore();
    const ids = {
      draftId: (await addProposal()).id,
      acceptedId: (await addProposal({ status: 'Accepted' })).id,
      profileId: await addProfile({ name: 'Unused' }),
    };
    const expected = {
      rows: await dumpDatabase(services),
      state: store.getState(),
    };

    let statementIndex = 0;
    for (; ; statementIndex += 1) {
      const fault = await injectWriteFailure(services, statementIndex);
      await store.dispatch(createAction(ids));
      if (!fault.hasFailed) break;

      expect({
        rows: await dumpDatabase(services),
        state: store.getState(),
      }).toEqual(expected);
    }
    expect(statementIndex).toBeGreaterThan(1);
  },
);
