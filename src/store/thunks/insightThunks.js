import {
  getInsights,
  getOverview,
} from '../../database/repositories/insightRepository';
import { createTransactionThunk } from '../createThunk';

/** Takes today's calendar date. */
export const loadOverview = createTransactionThunk(
  'insights/loadOverview',
  getOverview,
);

/** Takes `{ monthCount, currency }`. */
export const loadInsights = createTransactionThunk(
  'insights/load',
  getInsights,
);
