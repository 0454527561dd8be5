const APP_STORE_PRODUCTS = [
  {
    productId: 'offerleaf.premium.yearly',
    displayName: 'Premium Yearly',
    displayPrice: '£39.99',
    subscriptionPeriod: 'P1Y',
  },
  {
    productId: 'offerleaf.premium.monthly',
    displayName: 'Premium Monthly',
    displayPrice: '£4.99',
    subscriptionPeriod: 'P1M',
  },
];

const PLAY_PURCHASE_STATES = { purchased: 1, pending: 2 };

const PLAY_OFFERS = [
  {
    productName: 'Premium',
    basePlanId: 'yearly',
    offerId: null,
    offerToken: 'yearly-offer-token',
    pricingPhases: [{ formattedPrice: '£39.99', billingPeriod: 'P1Y' }],
  },
  {
    productName: 'Premium',
    basePlanId: 'monthly',
    offerId: null,
    offerToken: 'monthly-offer-token',
    pricingPhases: [{ formattedPrice: '£4.99', billingPeriod: 'P1M' }],
  },
];

/**
 * A scripted StoreBillingModule.swift. `purchaseOutcome` is 'purchased', 'cancelled'
 * or 'pending'. `addPurchase` records an unfinished subscription purchase.
 */
export function createFakeAppStoreModule({
  purchaseOutcome = 'purchased',
} = {}) {
  const entitlements = [];
  let unfinishedTransactions = [];

  function addPurchase(overrides) {
    const transaction = {
      transactionId: `transaction-${entitlements.length + 1}`,
      productId: 'offerleaf.premium.monthly',
      isVerified: true,
      ...overrides,
    };
    entitlements.push(transaction);
    unfinishedTransactions.push(transaction);
  }

  return {
    ...createEventEmitter(),
    getProducts: async productIds =>
      APP_STORE_PRODUCTS.filter(({ productId }) =>
        productIds.includes(productId),
      ),
    async purchaseProduct(productId) {
      if (purchaseOutcome === 'purchased') {
        addPurchase({ productId });
        return 'verified';
      }
      return purchaseOutcome === 'pending' ? 'pending' : 'userCancelled';
    },
    getCurrentEntitlements: async () => [...entitlements],
    getUnfinishedTransactions: async () => [...unfinishedTransactions],
    async finishTransaction(transactionId) {
      unfinishedTransactions = unfinishedTransactions.filter(
        transaction => transaction.transactionId !== transactionId,
      );
    },
    async syncTransactions() {},

    addPurchase,
    countUnfinishedPurchases: () => unfinishedTransactions.length,
  };
}

/** A scripted StoreBillingModule.kt, with the controls of `createFakeAppStoreModule`. */
export function createFakePlayStoreModule({
  purchaseOutcome = 'purchased',
} = {}) {
  const purchases = [];

  function addPurchase(overrides) {
    purchases.push({
      purchaseToken: `purchase-token-${purchases.length + 1}`,
      purchaseState: PLAY_PURCHASE_STATES.purchased,
      isAcknowledged: false,
      isSuspended: false,
      ...overrides,
    });
  }

  return {
    ...createEventEmitter(),
    getOffers: async productId =>
      productId === 'offerleaf.premium' ? PLAY_OFFERS : [],
    async purchaseOffer() {
      if (purchaseOutcome === 'cancelled') {
        return { responseCode: 1, debugMessage: '', purchases: [] };
      }
      addPurchase({ purchaseState: PLAY_PURCHASE_STATES[purchaseOutcome] });
      return { responseCode: 0, debugMessage: '', purchases: [...purchases] };
    },
    getPurchases: async () => [...purchases],
    async acknowledgePurchase(token) {
      const purchase = purchases.find(
        ({ purchaseToken }) => purchaseToken === token,
      );
      purchase.isAcknowledged = true;
    },

    addPurchase,
    countUnfinishedPurchases: () =>
      purchases.filter(({ isAcknowledged }) => !isAcknowledged).length,
  };
}

function createEventEmitter() {
  const listenersByEventName = new Map();

  return {
    addListener(eventName, listener) {
      listenersByEventName.set(eventName, listener);
    },
    /** Returns the listener's promise, so that a test can await its effects. */
    emitEvent: eventName => listenersByEventName.get(eventName)(),
  };
}
