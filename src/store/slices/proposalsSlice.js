import { createSlice, isFulfilled } from '@reduxjs/toolkit';
import * as proposalCompletion from '../../database/operations/proposalCompletion';
import * as proposalCreation from '../../database/operations/proposalCreation';
import * as statusChange from '../../database/operations/statusChange';
import * as proposalRepository from '../../database/repositories/proposalRepository';
import { appDataLoaded } from '../actions';
import { createTransactionThunk, createWriteThunk } from '../createThunk';

/** Takes a profile id. */
export const createProposal = createWriteThunk(
  'proposals/create',
  proposalCreation.createProposal,
);

// These take a proposal id.
export const loadProposal = createTransactionThunk(
  'proposals/load',
  proposalRepository.getProposal,
);
export const duplicateProposal = createWriteThunk(
  'proposals/duplicate',
  proposalCreation.duplicateProposal,
);
export const finishProposal = createTransactionThunk(
  'proposals/finish',
  proposalCompletion.finishProposal,
);
export const deleteProposal = createWriteThunk(
  'proposals/delete',
  proposalRepository.deleteProposal,
);

// These take `{ proposalId, changes }`.
export const updateProposal = createWriteThunk(
  'proposals/update',
  proposalRepository.updateProposal,
);
export const updateDocumentOptions = createWriteThunk(
  'proposals/updateDocumentOptions',
  proposalRepository.updateDocumentOptions,
);

/** Takes `{ proposalId, status }`, and for an acceptance `selectedLineItemIds` and `signature`. */
export const changeProposalStatus = createWriteThunk(
  'proposals/changeStatus',
  statusChange.changeProposalStatus,
);

/** The proposals that have been opened, by id, each with its line items. */
const proposalsSlice = createSlice({
  name: 'proposals',
  initialState: {},
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(appDataLoaded, () => ({}))
      .addCase(deleteProposal.fulfilled, (state, { meta }) => {
        delete state[meta.arg];
      })
      .addMatcher(
        isFulfilled(
          loadProposal,
          createProposal,
          duplicateProposal,
          changeProposalStatus,
        ),
        (state, { payload }) => {
          state[payload.id] = payload;
        },
      )
      // These return the proposal's row, without the line items that they left unchanged.
      .addMatcher(
        isFulfilled(updateProposal, updateDocumentOptions, finishProposal),
        (state, { payload }) => {
          if (payload.id in state) Object.assign(state[payload.id], payload);
        },
      );
  },
});

export const proposalsReducer = proposalsSlice.reducer;

export const selectProposal = (state, proposalId) =>
  state.proposals[proposalId];
