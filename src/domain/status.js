import { AppError, ERROR_CODES } from './errors';

export const STATUS = {
  DRAFT: 'Draft',
  SENT: 'Sent',
  ACCEPTED: 'Accepted',
  DECLINED: 'Declined',
};

// Only an edit leads back to Draft. The most likely next status is listed first.
const NEXT_STATUSES = {
  [STATUS.DRAFT]: [STATUS.SENT],
  [STATUS.SENT]: [STATUS.ACCEPTED, STATUS.DECLINED],
  [STATUS.ACCEPTED]: [STATUS.DECLINED, STATUS.SENT],
  [STATUS.DECLINED]: [STATUS.ACCEPTED, STATUS.SENT],
};

export function getNextStatuses(status) {
  return NEXT_STATUSES[status];
}

/** The fields that the first edit of a sent or decided proposal resets. */
export const DRAFT_STATUS_FIELDS = {
  status: STATUS.DRAFT,
  sentAt: null,
  decidedAt: null,
};

/** Returns `status`, `sentAt` and `decidedAt` after marking `proposal` as `nextStatus`. */
export function applyStatusTransition(proposal, nextStatus, timestamp) {
  if (!getNextStatuses(proposal.status).includes(nextStatus)) {
    throw new AppError(
      ERROR_CODES.INVALID_STATUS_TRANSITION,
      `Cannot change status=${proposal.status} to nextStatus=${nextStatus}`,
    );
  }
  return {
    status: nextStatus,
    sentAt: proposal.sentAt ?? timestamp,
    decidedAt: nextStatus === STATUS.SENT ? null : timestamp,
  };
}
