import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { PRICING_FIELDS } from '../../domain/proposal';
import { calculateTotals } from '../../domain/totals';
import { createThunk } from '../createThunk';
import { updateProposal } from './proposalsSlice';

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
  proposal: null,
  unsavedChanges: {},
  hasSaveFailed: false,
};

/** The wizard's working copy of one proposal, which runs ahead of the database. */
const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    openDraft: (_state, { payload: proposal }) => ({
      ...initialState,
      proposal,
    }),
    /** Takes changed content fields or `wizardStep`. */
    changeDraft(state, { payload: changes }) {
      Object.assign(state.proposal, changes);
      Object.assign(state.unsavedChanges, changes);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(updateProposal.fulfilled, (state, { payload, meta }) => {
        if (payload.id !== state.proposal?.id) return;
        // A field that changed again during the save stays unsaved.
        const { unsavedChanges } = original(state);
        for (const [field, savedValue] of Object.entries(meta.arg.changes)) {
          if (unsavedChanges[field] === savedValue)
            delete state.unsavedChanges[field];
        }
        state.proposal.status = payload.status;
        state.hasSaveFailed = false;
      })
      .addCase(saveDraft.rejected, state => {
        state.hasSaveFailed = true;
      });
  },
});

export const draftReducer = draftSlice.reducer;
export const { openDraft, changeDraft } = draftSlice.actions;

export const selectDraft = state => state.draft.proposal;
export const selectHasSaveFailed = state => state.draft.hasSaveFailed;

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
