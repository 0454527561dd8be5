// The app's only subscription, with one base plan per period. Every purchase is of it.
const PRODUCT_ID = 'offerleaf.premium';

// Values of BillingClient.BillingResponseCode and Purchase.PurchaseState.
const RESPONSE_CODES = { OK: 0, USER_CANCELED: 1, ITEM_ALREADY_OWNED: 7 };
const PURCHASE_STATES = { PURCHASED: 1, PENDING: 2 };

/** Adapts StoreBillingModule.kt (Play Billing) for `createBillingService`. */
export function createPlayStoreAdapter(nativeModule) {
  return {
    managementUrl: 'https://play.google.com/store/account/subscriptions',

    async getPlans() {
      const offers = await nativeModule.getOffers(PRODUCT_ID);
      // A base plan has no offerId. Its last pricing phase is the recurring price.
      return offers
        .filter(offer => !offer.offerId)
        .map(offer => {
          const { formattedPrice, billingPeriod } = offer.pricingPhases.at(-1);
          return {
            id: offer.basePlanId,
            title: offer.productName,
            localizedPrice: formattedPrice,
            isoDuration: billingPeriod,
            offerToken: offer.offerToken,
          };
        });
    },

    async purchasePlan(plan) {
      const { responseCode, debugMessage, purchases } =
        await nativeModule.purchaseOffer(plan.offerToken);

      switch (responseCode) {
        case RESPONSE_CODES.OK:
          return getPurchaseOutcome(purchases);
        case RESPONSE_CODES.ITEM_ALREADY_OWNED:
          return 'unconfirmed';
        case RESPONSE_CODES.USER_CANCELED:
          return 'cancelled';
        default:
          throw new Error(
            `responseCode=${responseCode}, debugMessage=${debugMessage}`,
          );
      }
    },

    async hasEntitlement() {
      const purchases = await nativeModule.getPurchases();
      return purchases.some(isActivePurchase);
    },

    // Play refunds a purchase that is not acknowledged within three days.
    async finishTransactions() {
      const purchases = await nativeModule.getPurchases();
      await Promise.all(
        purchases
          .filter(
            purchase => isActivePurchase(purchase) && !purchase.isAcknowledged,
          )
          .map(({ purchaseToken }) =>
            nativeModule.acknowledgePurchase(purchaseToken),
          ),
      );
    },
  };
}

function getPurchaseOutcome(purchases) {
  if (purchases.some(isActivePurchase)) {
    return 'purchased';
  }
  return purchases.some(isPendingPurchase) ? 'pending' : 'unconfirmed';
}

function isActivePurchase({ purchaseState, isSuspended }) {
  return purchaseState === PURCHASE_STATES.PURCHASED && !isSuspended;
}

function isPendingPurchase({ purchaseState }) {
  return purchaseState === PURCHASE_STATES.PENDING;
}
