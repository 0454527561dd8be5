import { createAction } from '@reduxjs/toolkit';

/** The database was read afresh, at launch or after a restore: `{ settings, profiles, summaryPage }`. */
export const appDataLoaded = createAction('app/dataLoaded');
