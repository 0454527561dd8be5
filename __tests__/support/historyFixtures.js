import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { STATUS } from '../../src/domain/status';
import { createLineItem, createTestStore } from './storeFixtures';

/**
 * Returns a premium test store with one sent proposal per entry. An entry holds
 * content fields, the `amount` and `billingPeriod` of its one line, and the times
 * `sentAt` and `acceptedAt` or `declinedAt`. A time without an offset is local.
 */
export async function createSentHistory(
  entries,
  services = createFakeServices(),
) {
  services.billing.setPremium(true);
  let eventTime = null;
  const testStore = await createTestStore({
    ...services,
    getCurrentDate: () =>
      eventTime ? new Date(eventTime) : services.getCurrentDate(),
  });

  for (const entry of entries) {
    const {
      amount = 10000,
      billingPeriod = null,
      sentAt,
      acceptedAt,
      declinedAt,
      ...content
    } = entry;
    const decidedAt = acceptedAt ?? declinedAt;
    eventTime = sentAt ?? decidedAt;
    const { id } = await testStore.addProposal({
      status: STATUS.SENT,
      lineItems: [createLineItem({ unitPrice: amount, billingPeriod })],
      ...content,
    });
    eventTime = decidedAt;
    if (decidedAt)
      await testStore.markProposal(
        id,
        acceptedAt ? STATUS.ACCEPTED : STATUS.DECLINED,
      );
  }
  eventTime = null;
  return testStore;
}
