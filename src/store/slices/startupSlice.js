import { createSlice } from '@reduxjs/toolkit';
import { listProfiles } from '../../database/repositories/profileRepository';
import { getSummaryPage } from '../../database/repositories/proposalRepository';
import { getSettings } from '../../database/repositories/settingsRepository';
import { appDataLoaded } from '../actions';
import { createThunk } from '../createThunk';
import { deleteUnusedLogos } from './profilesSlice';

const FIRST_PAGE_SIZE = 30;

async function readAppData(transaction) {
  return {
    settings: await getSettings(transaction),
    profiles: await listProfiles(transaction),
    summaryPage: await getSummaryPage(transaction, {
      pageSize: FIRST_PAGE_SIZE,
    }),
  };
}

/** Opens the database and reads only what the first screen needs. A failure leaves the file as it is. */
export const loadAppData = createThunk(
  'startup/loadAppData',
  async (_argument, { dispatch, extra: { database } }) => {
    await database.open();
    dispatch(appDataLoaded(await database.runTransaction(readAppData)));
  },
);

/** A share target may read an export late, so exports are deleted at the next launch. */
export const deleteUnusedFiles = createThunk(
  'startup/deleteUnusedFiles',
  async (_argument, { dispatch, extra: { fileStorage } }) => {
    await fileStorage.deleteExports();
    await dispatch(deleteUnusedLogos());
  },
);

const startupSlice = createSlice({
  name: 'startup',
  initialState: { status: 'loading', error: null },
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(appDataLoaded, () => ({ status: 'ready', error: null }))
      .addCase(loadAppData.rejected, (_state, { error }) => ({
        status: 'failed',
        error,
      }));
  },
});

export const startupReducer = startupSlice.reducer;

export const selectStartupStatus = state => state.startup.status;
export const selectStartupError = state => state.startup.error;
