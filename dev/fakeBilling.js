import { AppError, ERROR_CODES } from '../src/domain/errors';

const PACKAGES = [
  { id: 'monthly', title: 'Monthly', localizedPrice: '£4.99', period: 'month' },
  { id: 'yearly', title: 'Yearly', localizedPrice: '£39.99', period: 'year' },
];

/** An in-memory `billing` service, with controls for each answer of a store. */
export function createFakeBilling({ isPremium = false } = {}) {
  const state = {
    isPremium,
    isUnavailable: false,
    purchaseOutcome: 'purchased',
  };
  const pausedCallResolvers = [];
  let isPaused = false;

  async function simulateRequest(operationName) {
    if (isPaused) {
      await new Promise(resolve => pausedCallResolvers.push(resolve));
    }
    if (state.isUnavailable) {
      throw new AppError(
        ERROR_CODES.STORE_UNAVAILABLE,
        `${operationName} failed: isUnavailable=true`,
      );
    }
  }

  return {
    managementUrl: 'https://store.example/subscriptions',

    async getPackages() {
      await simulateRequest('getPackages');
      return PACKAGES;
    },
    async purchase(packageId) {
      await simulateRequest('purchase');
      if (!PACKAGES.some(({ id }) => id === packageId)) {
        throw new AppError(
          ERROR_CODES.STORE_UNAVAILABLE,
          `purchase failed: unknown packageId=${packageId}`,
        );
      }
      if (state.purchaseOutcome === 'purchased') {
        state.isPremium = true;
      }
      return state.purchaseOutcome === 'pending' && !state.isPremium
        ? { isPremium: false, isPending: true }
        : { isPremium: state.isPremium };
    },
    async restore() {
      await simulateRequest('restore');
      return { isPremium: state.isPremium };
    },
    async getStatus() {
      await simulateRequest('getStatus');
      return { isPremium: state.isPremium };
    },

    setPremium(nextIsPremium) {
      state.isPremium = nextIsPremium;
    },
    setUnavailable(isUnavailable) {
      state.isUnavailable = isUnavailable;
    },
    /** `purchaseOutcome` is 'purchased', 'cancelled' or 'pending'. */
    setPurchaseOutcome(purchaseOutcome) {
      state.purchaseOutcome = purchaseOutcome;
    },
    /** Simulates a slow store: no call settles before `resumeCalls`. */
    pauseCalls() {
      isPaused = true;
    },
    resumeCalls() {
      isPaused = false;
      pausedCallResolvers.splice(0).forEach(resolve => resolve());
    },
  };
}
