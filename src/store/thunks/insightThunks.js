import {
  getInsights,
  getHistoryOverview,
} from '../../database/repositories/insightRepository';
import { createTransactionThunk } from '../createThunk';

/** Takes today's calendar date. */
export const loadHistoryOverview = createTransactionThunk(
  'insights/loadHistoryOverview',
  getHistoryOverview,
);

/** Takes `{ monthCount, currency }`. */
export const loadInsights = createTransactionThunk(
  'insights/load',
  getInsights,
);
