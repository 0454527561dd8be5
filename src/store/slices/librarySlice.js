import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import * as libraryRepository from '../../database/repositories/libraryRepository';
import * as savedClientRepository from '../../database/repositories/savedClientRepository';
import * as savedLineItemRepository from '../../database/repositories/savedLineItemRepository';
import * as templateRepository from '../../database/repositories/templateRepository';
import { appDataLoaded } from '../actions';
import { createTransactionThunk, createWriteThunk } from '../createThunk';
import { exportProposalPdf } from '../thunks/exportThunks';
import { changeProposalStatus, finishProposal } from './proposalsSlice';

/** Takes `{ listName, offset, pageSize }`. */
export const loadLibraryPage = createTransactionThunk(
  'library/loadPage',
  libraryRepository.listLibraryRecords,
);

/** Takes `{ listName, recordId }`. */
export const deleteLibraryRecord = createWriteThunk(
  'library/deleteRecord',
  libraryRepository.deleteLibraryRecord,
);

/** Takes `{ proposalId, name, shouldReplace }`. */
export const saveTemplate = createWriteThunk(
  'library/saveTemplate',
  templateRepository.saveTemplate,
);

// These take `{ recordId, changes }`.
export const updateSavedClient = createWriteThunk(
  'library/updateClient',
  savedClientRepository.updateSavedClient,
);
export const updateSavedLineItem = createWriteThunk(
  'library/updateLineItem',
  savedLineItemRepository.updateSavedLineItem,
);
export const renameTemplate = createWriteThunk(
  'library/renameTemplate',
  templateRepository.renameTemplate,
);

const UNLOADED_LIST = { records: [], isComplete: false };

const initialState = {
  clients: UNLOADED_LIST,
  lineItems: UNLOADED_LIST,
  templates: UNLOADED_LIST,
};

// Reading the draft would create a proxy for each of thousands of records.
function getRecords(state, listName) {
  return original(state)[listName].records;
}

function createReplaceReducer(listName) {
  return (state, { payload }) => {
    state[listName].records = getRecords(state, listName).map(record =>
      record.id === payload.id ? payload : record,
    );
  };
}

/** Saved clients, saved items and templates, newest first. A list loads when a screen first needs it. */
const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(appDataLoaded, () => initialState)
      .addCase(loadLibraryPage.fulfilled, (state, { payload: page, meta }) => {
        const { listName, offset, pageSize } = meta.arg;
        const records = getRecords(state, listName);
        // A page that was requested twice, or before the list changed, does not follow the last one.
        if (offset !== records.length) return;
        state[listName] = {
          records: records.concat(page),
          isComplete: page.length < pageSize,
        };
      })
      .addCase(deleteLibraryRecord.fulfilled, (state, { meta }) => {
        const { listName, recordId } = meta.arg;
        state[listName].records = getRecords(state, listName).filter(
          ({ id }) => id !== recordId,
        );
      })
      .addCase(updateSavedClient.fulfilled, createReplaceReducer('clients'))
      .addCase(updateSavedLineItem.fulfilled, createReplaceReducer('lineItems'))
      .addCase(renameTemplate.fulfilled, createReplaceReducer('templates'))
      .addCase(saveTemplate.fulfilled, state => {
        state.templates = UNLOADED_LIST;
      })
      // Each of these may have saved a proposal's client and items.
      .addMatcher(
        isAnyOf(
          finishProposal.fulfilled,
          changeProposalStatus.fulfilled,
          exportProposalPdf.settled,
        ),
        state => {
          state.clients = UNLOADED_LIST;
          state.lineItems = UNLOADED_LIST;
        },
      );
  },
});

export const libraryReducer = librarySlice.reducer;

export const selectLibraryList = (state, listName) => state.library[listName];
