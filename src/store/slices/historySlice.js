import {
  createSelector,
  createSlice,
  isFulfilled,
  original,
} from '@reduxjs/toolkit';
import { getSummaryPage } from '../../database/repositories/proposalRepository';
import { toProposalSummary } from '../../domain/proposal';
import { appDataLoaded } from '../actions';
import { createThunk, createTransactionThunk } from '../createThunk';
import {
  changeProposalStatus,
  createProposal,
  deleteProposal,
  duplicateProposal,
  updateProposal,
} from './proposalsSlice';

const BACKGROUND_PAGE_SIZE = 500;

const loadSummaryPage = createTransactionThunk(
  'history/loadPage',
  getSummaryPage,
);

/** Loads the summaries after the first page. Each page is its own transaction, so writes get between them. */
export const loadRemainingSummaries = createThunk(
  'history/loadRemaining',
  async (_argument, { dispatch, getState }) => {
    while (getState().history.nextCursor) {
      const cursor = getState().history.nextCursor;
      await dispatch(
        loadSummaryPage({ cursor, pageSize: BACKGROUND_PAGE_SIZE }),
      ).unwrap();
    }
  },
);

/**
 * The pages hold the summaries as they were read. A write puts its summary, or
 * null for a deletion, in `changesById`, so it costs the same at any history size.
 */
const initialState = {
  firstPage: [],
  backgroundPages: [],
  nextCursor: null,
  hasPageFailed: false,
  changesById: {},
  summaryCount: 0,
};

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(appDataLoaded, (_state, { payload: { summaryPage } }) => ({
        ...initialState,
        firstPage: summaryPage.summaries,
        nextCursor: summaryPage.nextCursor,
        // A new object, so that `selectHistoryChanges` reports a restore.
        changesById: {},
        summaryCount: summaryPage.summaries.length,
      }))
      .addCase(loadSummaryPage.pending, state => {
        state.hasPageFailed = false;
      })
      .addCase(loadSummaryPage.rejected, state => {
        state.hasPageFailed = true;
      })
      .addCase(loadSummaryPage.fulfilled, (state, { payload, meta }) => {
        // A page that was requested before a restore, or twice, does not follow the last one.
        if (meta.arg.cursor !== original(state).nextCursor) return;
        state.backgroundPages.push(payload.summaries);
        state.nextCursor = payload.nextCursor;
        state.summaryCount += payload.summaries.length;
      })
      .addCase(deleteProposal.fulfilled, (state, { meta }) => {
        if (state.changesById[meta.arg] !== null) state.summaryCount -= 1;
        state.changesById[meta.arg] = null;
      })
      .addMatcher(isFulfilled(createProposal, duplicateProposal), state => {
        state.summaryCount += 1;
      })
      .addMatcher(
        isFulfilled(
          createProposal,
          duplicateProposal,
          updateProposal,
          changeProposalStatus,
        ),
        (state, { payload }) => {
          state.changesById[payload.id] = toProposalSummary(payload);
        },
      );
  },
});

export const historyReducer = historySlice.reducer;

function compareNewestFirst(first, second) {
  const field = first.updatedAt === second.updatedAt ? 'number' : 'updatedAt';
  return first[field] < second[field] ? 1 : -1;
}

/** Merges two lists that are each ordered newest first. */
function mergeSummaries(changedSummaries, storedSummaries) {
  const summaries = [];
  let changedIndex = 0;
  for (const stored of storedSummaries) {
    while (
      changedIndex < changedSummaries.length &&
      compareNewestFirst(changedSummaries[changedIndex], stored) < 0
    ) {
      summaries.push(changedSummaries[changedIndex]);
      changedIndex += 1;
    }
    summaries.push(stored);
  }
  return summaries.concat(changedSummaries.slice(changedIndex));
}

export const selectHasAllSummaries = state => state.history.nextCursor === null;

export const selectHasPageFailed = state => state.history.hasPageFailed;

// Empty until the last page arrives, so the list is rebuilt once instead of per page.
const selectBackgroundPages = state =>
  selectHasAllSummaries(state)
    ? state.history.backgroundPages
    : initialState.backgroundPages;

const selectStoredSummaries = createSelector(
  [state => state.history.firstPage, selectBackgroundPages],
  (firstPage, backgroundPages) => firstPage.concat(...backgroundPages),
);

/** The summaries, newest updated first. An unchanged summary keeps its identity. */
export const selectSummaries = createSelector(
  [selectStoredSummaries, state => state.history.changesById],
  (storedSummaries, changesById) =>
    mergeSummaries(
      Object.values(changesById).filter(Boolean).sort(compareNewestFirst),
      storedSummaries.filter(({ id }) => !(id in changesById)),
    ),
);

/** Counts the summaries read so far, without building their list. */
export const selectSummaryCount = state => state.history.summaryCount;

/** Its identity changes with every write to a proposal, and with a restore. */
export const selectHistoryChanges = state => state.history.changesById;
