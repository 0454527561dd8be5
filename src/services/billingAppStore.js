const PRODUCT_IDS = ['offerleaf.premium.monthly', 'offerleaf.premium.yearly'];

const OUTCOMES_BY_PURCHASE_RESULT = {
  verified: 'purchased',
  pending: 'pending',
  userCancelled: 'cancelled',
};

/** Adapts StoreBillingModule.swift (StoreKit 2) for `createBillingService`. */
export function createAppStoreAdapter(nativeModule) {
  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',

    async getPlans() {
      const products = await nativeModule.getProducts(PRODUCT_IDS);
      return products.map(product => ({
        id: product.productId,
        title: product.displayName,
        localizedPrice: product.displayPrice,
        isoDuration: product.subscriptionPeriod,
      }));
    },

    async purchasePlan(plan) {
      const purchaseResult = await nativeModule.purchaseProduct(plan.id);
      return OUTCOMES_BY_PURCHASE_RESULT[purchaseResult] ?? 'unconfirmed';
    },

    // StoreKit omits expired and refunded subscriptions, and includes those in a grace period.
    async hasEntitlement() {
      const transactions = await nativeModule.getCurrentEntitlements();
      return transactions.some(isPremiumTransaction);
    },

    // An unverified transaction stays unfinished, so that StoreKit delivers it again.
    async finishTransactions() {
      const transactions = await nativeModule.getUnfinishedTransactions();
      await Promise.all(
        transactions
          .filter(isPremiumTransaction)
          .map(({ transactionId }) =>
            nativeModule.finishTransaction(transactionId),
          ),
      );
    },

    syncPurchases: () => nativeModule.syncTransactions(),
  };
}

function isPremiumTransaction({ productId, isVerified }) {
  return isVerified && PRODUCT_IDS.includes(productId);
}
