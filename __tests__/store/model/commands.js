import { randomUUID } from 'node:crypto';
import { PICKED_LOGO_URI } from '../../../dev/fakes/createFakeServices';
import { copyLineItems } from '../../../src/domain/proposal';
import { getNextStatuses } from '../../../src/domain/status';
import {
  deleteProfile,
  updateProfile,
} from '../../../src/store/slices/profilesSlice';
import {
  createProposal,
  deleteProposal,
  duplicateProposal,
} from '../../../src/store/slices/proposalsSlice';
import { saveSettings } from '../../../src/store/slices/settingsSlice';
import {
  createBackupFile,
  openBackupFile,
  restoreOpenedBackup,
} from '../../../src/store/thunks/backupThunks';
import {
  purchasePremium,
  refreshPremiumStatus,
} from '../../../src/store/thunks/premiumThunks';

/** What the app should contain. A command updates it only after its thunk succeeded. */
export function createModel() {
  return {
    isPremium: false,
    profileIds: [],
    proposals: [],
    issuedNumbers: [],
    backup: null,
  };
}

const pickValue = (values, { choice }) => values[choice % values.length];
const hasProfile = model => model.profileIds.length > 0;
const hasProposal = model => model.proposals.length > 0;
const getLimitError = (model, isAtLimit) =>
  isAtLimit && !model.isPremium ? 'FREE_LIMIT_REACHED' : undefined;
const getProposalLimitError = model =>
  getLimitError(model, model.proposals.length >= 3);

function recordProposal(model, { id, number, profileId }) {
  model.proposals = [...model.proposals, { id, profileId }];
  model.issuedNumbers.push(number);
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
      recordProposal(
        model,
        await runThunk(createProposal(pickValue(model.profileIds, step))),
      );
    },
  },
  editProposal: {
    canRun: hasProposal,
    async run({ editProposal }, model, step) {
      const lineItems = copyLineItems(step.content.lineItems, randomUUID);
      await editProposal(pickValue(model.proposals, step).id, {
        ...step.content,
        lineItems,
      });
    },
  },
  editNotes: {
    canRun: hasProposal,
    run: ({ editProposal }, model, step) =>
      editProposal(pickValue(model.proposals, step).id, {
        notes: `Note ${step.choice}`,
      }),
  },
  duplicateProposal: {
    canRun: hasProposal,
    getExpectedError: getProposalLimitError,
    async run({ runThunk }, model, step) {
      recordProposal(
        model,
        await runThunk(duplicateProposal(pickValue(model.proposals, step).id)),
      );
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
      const { id, status, lineItems } = await app.getProposal(
        pickValue(model.proposals, step).id,
      );
      if (lineItems.length === 0)
        await COMMANDS.editProposal.run(app, model, step);
      const nextStatus = pickValue(getNextStatuses(status), step);
      const selectedLines = lineItems.filter(
        line => line.isOptional && nextStatus === 'Accepted',
      );
      await app.markProposal(id, nextStatus, {
        selectedLineItemIds: selectedLines.map(line => line.id),
      });
    },
  },
  changeNumbering: {
    run: ({ runThunk }, _model, step) =>
      runThunk(
        saveSettings({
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
    async run({ runThunk }, model) {
      const { uri, ...records } = model.backup;
      const backup = await runThunk(openBackupFile({ uri }));
      await runThunk(restoreOpenedBackup({ backup })).finally(() =>
        backup.close(),
      );
      Object.assign(model, records);
    },
  },
};
