import { randomUUID } from 'node:crypto';
import { PICKED_LOGO_URI } from '../../../dev/fakes/createFakeServices';
import { createSampleSignature } from '../../../dev/samples/signature';
import { copyLineItems } from '../../../src/domain/proposal';
import { getNextStatuses, STATUS } from '../../../src/domain/status';
import {
  deleteProfile,
  updateProfile,
} from '../../../src/store/slices/profilesSlice';
import {
  createProposal,
  deleteProposal,
  duplicateProposal,
} from '../../../src/store/slices/proposalsSlice';
import { savePreferences } from '../../../src/store/slices/settingsSlice';
import { createBackupFile } from '../../../src/store/thunks/backupThunks';
import {
  purchasePremium,
  refreshPremiumStatus,
} from '../../../src/store/thunks/premiumThunks';
import { restoreFile } from '../../support/backupFixtures';
import { recordChanges, recordProposal, recordStatus } from './model';

const pickValue = (values, { choice }) => values[choice % values.length];
const hasProfile = model => model.profileIds.length > 0;
const hasProposal = model => model.proposals.length > 0;
const getLimitError = (model, isAtLimit) =>
  isAtLimit && !model.isPremium ? 'FREE_LIMIT_REACHED' : undefined;
const getProposalLimitError = model =>
  getLimitError(model, model.proposals.length >= 3);

function createAcceptance(lineItems) {
  return {
    selectedLineItemIds: lineItems
      .filter(({ isOptional }) => isOptional)
      .map(({ id }) => id),
    signature: createSampleSignature(),
  };
}

/** A command has `run(app, model, step)`, and may have `canRun(model)` and `getExpectedError(model, step)`. */
export const COMMANDS = {
  createProfile: {
    getExpectedError: model => getLimitError(model, hasProfile(model)),
    async run({ addProfile }, model, { isDefault }) {
      model.profileIds = [
        ...model.profileIds,
        await addProfile({ isDefault, pickedLogoUri: PICKED_LOGO_URI }),
      ];
    },
  },
  replaceLogo: {
    canRun: hasProfile,
    async run({ runThunk }, model, step) {
      const changes = {
        isDefault: step.isDefault,
        pickedLogoUri: PICKED_LOGO_URI,
      };
      await runThunk(
        updateProfile({
          profileId: pickValue(model.profileIds, step),
          changes,
        }),
      );
    },
  },
  deleteProfile: {
    canRun: hasProfile,
    getExpectedError(model, step) {
      const isInUse = model.proposals.some(
        ({ profileId }) => profileId === pickValue(model.profileIds, step),
      );
      return isInUse ? 'PROFILE_IN_USE' : undefined;
    },
    async run({ runThunk }, model, step) {
      const profileId = pickValue(model.profileIds, step);
      await runThunk(deleteProfile(profileId));
      model.profileIds = model.profileIds.filter(id => id !== profileId);
    },
  },
  createProposal: {
    canRun: hasProfile,
    getExpectedError: getProposalLimitError,
    async run({ runThunk }, model, step) {
      const profileId = pickValue(model.profileIds, step);
      recordProposal(model, await runThunk(createProposal(profileId)));
    },
  },
  editProposal: {
    canRun: hasProposal,
    async run({ editProposal }, model, step) {
      const { id } = pickValue(model.proposals, step);
      const lineItems = copyLineItems(step.content.lineItems, randomUUID);
      await editProposal(id, { ...step.content, lineItems });
      recordChanges(model, id, {
        status: STATUS.DRAFT,
        lineItemCount: lineItems.length,
      });
    },
  },
  editNotes: {
    canRun: hasProposal,
    async run({ editProposal }, model, step) {
      const { id } = pickValue(model.proposals, step);
      await editProposal(id, { notes: randomUUID() });
      recordChanges(model, id, { status: STATUS.DRAFT });
    },
  },
  duplicateProposal: {
    canRun: hasProposal,
    getExpectedError: getProposalLimitError,
    async run({ runThunk }, model, step) {
      const { id, lineItemCount } = pickValue(model.proposals, step);
      const duplicate = await runThunk(duplicateProposal(id));
      recordProposal(model, duplicate, lineItemCount);
    },
  },
  deleteProposal: {
    canRun: hasProposal,
    async run({ runThunk }, model, step) {
      const proposalId = pickValue(model.proposals, step).id;
      await runThunk(deleteProposal(proposalId));
      model.proposals = model.proposals.filter(({ id }) => id !== proposalId);
    },
  },
  changeStatus: {
    canRun: hasProposal,
    async run(app, model, step) {
      const proposal = pickValue(model.proposals, step);
      // A proposal without lines cannot be sent.
      if (proposal.lineItemCount === 0)
        await COMMANDS.editProposal.run(app, model, step);
      const status = pickValue(getNextStatuses(proposal.status), step);
      const { lineItems } = await app.getProposal(proposal.id);
      await app.markProposal(
        proposal.id,
        status,
        status === STATUS.ACCEPTED ? createAcceptance(lineItems) : {},
      );
      recordStatus(model, proposal, status);
    },
  },
  changeNumbering: {
    run: ({ runThunk }, _model, step) =>
      runThunk(
        savePreferences({
          numberPrefix: pickValue(['PR-', 'Q/'], step),
          nextNumber: 1,
        }),
      ),
  },
  purchasePremium: {
    async run({ runThunk }, model) {
      await runThunk(purchasePremium('yearly'));
      model.isPremium = true;
    },
  },
  expirePremium: {
    async run({ runThunk, services }, model) {
      services.billing.setPremium(false);
      await runThunk(refreshPremiumStatus());
      model.isPremium = false;
    },
  },
  createBackup: {
    async run({ runThunk }, model) {
      const { uri } = await runThunk(createBackupFile());
      model.backup = {
        uri,
        profileIds: model.profileIds,
        proposals: model.proposals,
      };
    },
  },
  restoreBackup: {
    canRun: model => model.backup !== null,
    async run(app, model) {
      const { uri, ...records } = model.backup;
      await restoreFile(app, uri);
      Object.assign(model, records);
    },
  },
};
