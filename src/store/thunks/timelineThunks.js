import { listDecisions } from '../../database/repositories/decisionRepository';
import {
  getLatestRevisionId,
  getRevision,
  listRevisions,
} from '../../database/repositories/revisionRepository';
import { listTimelineEvents } from '../../domain/timeline';
import { createTransactionThunk } from '../createThunk';

export const loadTimeline = createTransactionThunk(
  'timeline/load',
  async (transaction, proposalId) =>
    listTimelineEvents(
      await listRevisions(transaction, proposalId),
      await listDecisions(transaction, proposalId),
    ),
);

export const loadLatestRevision = createTransactionThunk(
  'timeline/loadLatestRevision',
  async (transaction, proposalId) =>
    getRevision(
      transaction,
      await getLatestRevisionId(transaction, proposalId),
    ),
);
