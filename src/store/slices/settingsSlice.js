import { createSlice, isFulfilled } from '@reduxjs/toolkit';
import { findAvailableNumber } from '../../database/repositories/numberRepository';
import {
  getSettings,
  updateSettings,
} from '../../database/repositories/settingsRepository';
import { appDataLoaded } from '../actions';
import { createTransactionThunk, createWriteThunk } from '../createThunk';

export const loadSettings = createTransactionThunk(
  'settings/load',
  getSettings,
);

/** Takes settings that the user changed, which the last backup then lacks. */
export const savePreferences = createWriteThunk(
  'settings/savePreferences',
  updateSettings,
);

/** Takes settings that the app maintains, such as the premium status and the backup dates. */
export const saveSettings = createTransactionThunk(
  'settings/save',
  updateSettings,
);

/** Takes `{ numberPrefix, nextNumber }` and returns the `{ number, sequenceNumber }` that would be issued. */
export const previewNextNumber = createTransactionThunk(
  'settings/previewNextNumber',
  findAvailableNumber,
);

const settingsSlice = createSlice({
  name: 'settings',
  // These apply until the database has been read.
  initialState: {
    language: null,
    dateFormat: 'PP',
    appearance: 'system',
    cachedIsPremium: false,
  },
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(appDataLoaded, (_state, { payload }) => payload.settings)
      .addMatcher(
        isFulfilled(loadSettings, savePreferences, saveSettings),
        (_state, { payload }) => payload,
      );
  },
});

export const settingsReducer = settingsSlice.reducer;

export const selectSettings = state => state.settings;
export const selectIsPremium = state => state.settings.cachedIsPremium;
