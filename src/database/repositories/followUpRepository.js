import { getFollowUpThresholds } from '../../domain/followUps';
import { proposalTable } from '../tables';

const FOLLOW_UP_COLUMNS = [
  'id',
  'title',
  'clientName',
  'status',
  'sentAt',
  'validUntil',
];

function createFollowUpFilter(today) {
  const { maxValidUntil, sentBefore } = getFollowUpThresholds(today);
  return {
    clause: "WHERE status = 'Sent' AND (sentAt < ? OR validUntil <= ?)",
    parameters: [sentBefore, maxValidUntil],
  };
}

export function countFollowUps(transaction, today) {
  return proposalTable.countRecords(transaction, createFollowUpFilter(today));
}

/** Those about to expire come first, soonest first, and then the rest, most recently sent first. */
export function listFollowUps(transaction, { today, maxCount }) {
  const { clause, parameters } = createFollowUpFilter(today);
  const { maxValidUntil } = getFollowUpThresholds(today);
  return proposalTable.selectRecords(transaction, {
    columns: FOLLOW_UP_COLUMNS,
    clause: `${clause}
      ORDER BY iif(validUntil BETWEEN ? AND ?, validUntil, NULL) NULLS LAST, sentAt DESC, number DESC
      LIMIT ?`,
    parameters: [...parameters, today, maxValidUntil, maxCount],
  });
}
