import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import {
  CONTENT_DEFAULTS,
  PRICING_FIELDS,
  WIZARD_STEPS,
} from '../../domain/proposal';
import { findExportIssues } from '../../domain/proposalIssues';
import { STATUS } from '../../domain/status';
import { calculateTotals } from '../../domain/totals';
import { createThunk } from '../createThunk';
import { selectProfiles } from './profilesSlice';
import {
  changeProposalStatus,
  loadProposal,
  updateDocumentOptions,
  updateProposal,
} from './proposalsSlice';

/** What the wizard edits until step 1 is completed. It has no row and no number. */
const NEW_DRAFT = {
  ...CONTENT_DEFAULTS,
  id: null,
  number: null,
  status: STATUS.DRAFT,
  wizardStep: WIZARD_STEPS.SENDER,
};

/** Opens `proposalId` at `step`, or else at its `wizardStep`. Without an id it opens a new draft. */
export const loadDraft = createThunk(
  'draft/load',
  async ({ proposalId, step } = {}, { dispatch, getState }) => {
    const [defaultProfile] = selectProfiles(getState());
    const proposal = proposalId
      ? await dispatch(loadProposal(proposalId)).unwrap()
      : { ...NEW_DRAFT, profileId: defaultProfile?.id ?? null };
    dispatch(
      openDraft({ ...proposal, wizardStep: step ?? proposal.wizardStep }),
    );
  },
);

/** Stores the unsaved changes, if there are any. After a failure they stay unsaved for the next call. */
export const saveDraft = createThunk(
  'draft/save',
  async (_argument, { dispatch, getState }) => {
    if (!selectHasUnsavedChanges(getState())) return;
    const { proposal, unsavedChanges } = getState().draft;
    const changes = { ...unsavedChanges, wizardStep: proposal.wizardStep };
    await dispatch(
      updateProposal({ proposalId: proposal.id, changes }),
    ).unwrap();
  },
);

const initialState = {
  proposal: NEW_DRAFT,
  unsavedChanges: {},
  hasSaveFailed: false,
  wasMarkedSent: false,
  stepDirection: null,
};

/** The wizard's working copy of one proposal, including its unsaved changes. */
const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    openDraft: (_state, { payload: proposal }) => ({
      ...initialState,
      proposal,
    }),
    /** Takes changed content fields. */
    changeDraft(state, { payload: changes }) {
      Object.assign(state.proposal, changes);
      if (state.proposal.id) Object.assign(state.unsavedChanges, changes);
    },
    /** Only a Draft stores its step, so paging through a sent proposal writes nothing. */
    changeStep(state, { payload: step }) {
      state.stepDirection =
        step > state.proposal.wizardStep ? 'forward' : 'backward';
      state.proposal.wizardStep = step;
      if (state.proposal.status === STATUS.DRAFT)
        state.unsavedChanges.wizardStep = step;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(updateProposal.fulfilled, (state, { payload, meta }) => {
        if (payload.id !== state.proposal.id) return;
        // A field that changed again during the save stays unsaved.
        const { proposal } = original(state);
        for (const [field, savedValue] of Object.entries(meta.arg.changes)) {
          if (proposal[field] === savedValue)
            delete state.unsavedChanges[field];
          else state.unsavedChanges[field] = proposal[field];
        }
        state.proposal.status = payload.status;
        state.hasSaveFailed = false;
      })
      .addCase(saveDraft.rejected, state => {
        state.hasSaveFailed = Object.keys(state.unsavedChanges).length > 0;
      })
      // The preview, opened over the wizard, changes the options and the status.
      .addCase(updateDocumentOptions.fulfilled, (state, { payload }) => {
        if (payload.id !== state.proposal.id) return;
        state.proposal.documentOptions = payload.documentOptions;
      })
      .addCase(changeProposalStatus.fulfilled, (state, { payload }) => {
        if (payload.id !== state.proposal.id) return;
        state.wasMarkedSent = payload.status === STATUS.SENT;
      });
  },
});

export const draftReducer = draftSlice.reducer;
export const { openDraft, changeDraft, changeStep } = draftSlice.actions;

export const selectDraft = state => state.draft.proposal;
export const selectHasSaveFailed = state => state.draft.hasSaveFailed;
export const selectWasMarkedSent = state => state.draft.wasMarkedSent;
export const selectStepDirection = state => state.draft.stepDirection;

export function selectHasUnsavedChanges(state) {
  return Object.keys(state.draft.unsavedChanges).length > 0;
}

/** The draft's PRICING_FIELDS. The result keeps its identity while other fields change. */
export const selectDraftPricing = createSelector(
  PRICING_FIELDS.map(field => state => selectDraft(state)[field]),
  (...values) =>
    Object.fromEntries(
      PRICING_FIELDS.map((field, index) => [field, values[index]]),
    ),
);

export const selectDraftTotals = createSelector([selectDraftPricing], pricing =>
  calculateTotals(pricing),
);

/** The first issue in step order, or null when the draft can be exported. */
export const selectFirstDraftIssue = createSelector(
  [selectDraft, selectDraftTotals],
  (proposal, totals) => findExportIssues(proposal, totals)[0] ?? null,
);
