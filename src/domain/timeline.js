import { STATUS } from './status';
import { getDisplayTotals } from './totals';

function toSendingEvent({ id, revisionNumber, sentAt, snapshot }) {
  return {
    id,
    status: STATUS.SENT,
    timestamp: sentAt,
    revisionNumber,
    currency: snapshot.proposal.currency,
    displayTotals: getDisplayTotals(snapshot.totals),
  };
}

function toDecisionEvent(decision, { snapshot }) {
  return {
    id: decision.id,
    status: decision.status,
    timestamp: decision.decidedAt,
    currency: snapshot.proposal.currency,
    displayTotals: getDisplayTotals(decision.totals),
    signerName: decision.signature?.signerName ?? null,
    correctedAt: decision.correctedAt,
  };
}

/** Returns each sending followed by its decisions, oldest first. An event has the `id` of its revision or decision. */
export function listTimelineEvents(revisions, decisions) {
  return revisions.flatMap(revision => [
    toSendingEvent(revision),
    ...decisions
      .filter(({ revisionId }) => revisionId === revision.id)
      .map(decision => toDecisionEvent(decision, revision)),
  ]);
}

/** Returns the signed acceptance that the proposal's current `status` rests on, or null. */
export function findCurrentSignedEvent(events, status) {
  const lastEvent = events[events.length - 1];
  return status === STATUS.ACCEPTED &&
    lastEvent?.signerName &&
    !lastEvent.correctedAt
    ? lastEvent
    : null;
}
