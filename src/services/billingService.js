import { AppError, ERROR_CODES } from '../domain/errors';
import { withTimeout } from '../domain/timeout';

// Calls that show a store dialog wait for the user, so they have no timeout.
const TIMEOUT_MS = 15_000;
const PERIODS_BY_ISO_DURATION = { P1M: 'month', P1Y: 'year' };

/**
 * The billing rules that both stores share. `createAdapter(nativeModule)` returns:
 *
 * - `managementUrl`
 * - `getPlans()` -> `[{ id, title, localizedPrice, isoDuration }]`
 * - `purchasePlan(plan)` -> 'purchased' | 'pending' | 'cancelled' | 'unconfirmed'
 * - `hasEntitlement()` -> boolean
 * - `finishTransactions()`, which confirms delivery to the store
 * - `syncPurchases()`, only where the store has a separate restore step
 */
export function createBillingService({
  nativeModule,
  createAdapter,
  getNetworkState,
}) {
  const adapter = createAdapter(nativeModule);
  let interactiveOperation = null;

  async function runOperation(operationName, operation) {
    try {
      if (!nativeModule) {
        throw new Error('the native module StoreBilling is not linked');
      }
      return await operation();
    } catch (error) {
      throw new AppError(
        ERROR_CODES.STORE_UNAVAILABLE,
        `${operationName} failed: ${error.message}`,
      );
    }
  }

  function runInteractiveOperation(operationName, operation) {
    interactiveOperation = runOperation(operationName, operation);
    return interactiveOperation;
  }

  async function assertOnline() {
    const { isInternetReachable } = await getNetworkState();
    if (!isInternetReachable) {
      throw new Error(`isInternetReachable=${isInternetReachable}`);
    }
  }

  async function finishTransactions() {
    try {
      await withTimeout(
        adapter.finishTransactions(),
        TIMEOUT_MS,
        'finishTransactions',
      );
    } catch {
      // The user has paid, so this must not fail the call. Every status check retries.
    }
  }

  async function checkEntitlement() {
    const [isPremium] = await Promise.all([
      withTimeout(adapter.hasEntitlement(), TIMEOUT_MS, 'hasEntitlement'),
      finishTransactions(),
    ]);
    return isPremium;
  }

  function getPlans() {
    return withTimeout(adapter.getPlans(), TIMEOUT_MS, 'getPlans');
  }

  async function getPackages() {
    const plans = await getPlans();
    // Neither store guarantees an order.
    const packages = Object.entries(PERIODS_BY_ISO_DURATION).flatMap(
      ([isoDuration, period]) =>
        plans
          .filter(plan => plan.isoDuration === isoDuration)
          .map(({ id, title, localizedPrice }) => ({
            id,
            title,
            localizedPrice,
            period,
          })),
    );
    if (packages.length === 0) {
      throw new Error(`no monthly or yearly plan, planCount=${plans.length}`);
    }
    return packages;
  }

  async function purchasePackage(packageId) {
    await assertOnline();
    // A subscriber never sees the payment dialog, so can neither pay twice nor
    // lose premium by cancelling it.
    if (await checkEntitlement()) {
      return { isPremium: true };
    }

    const plan = (await getPlans()).find(({ id }) => id === packageId);
    if (!plan) {
      throw new Error(`unknown packageId=${packageId}`);
    }

    const outcome = await adapter.purchasePlan(plan);
    if (outcome === 'cancelled') {
      return { isPremium: false };
    }
    if (outcome === 'pending') {
      return { isPremium: false, isPending: true };
    }
    if (outcome === 'purchased') {
      await finishTransactions();
      return { isPremium: true };
    }
    if (await checkEntitlement()) {
      return { isPremium: true };
    }
    throw new Error(`no entitlement after outcome=${outcome}`);
  }

  async function restorePurchases() {
    await assertOnline();
    await adapter.syncPurchases?.();
    return readStatus();
  }

  async function readStatus() {
    const isPremium = await checkEntitlement();
    if (!isPremium) {
      // Offline, both stores answer from a cache that may be empty or stale.
      await assertOnline();
    }
    return { isPremium };
  }

  async function getStatus() {
    // Closing a store dialog foregrounds the app, which requests the status.
    // An answer read before the purchase settles would overwrite its result.
    await Promise.allSettled([interactiveOperation]);
    return readStatus();
  }

  nativeModule?.addListener('onTransactionsUpdated', finishTransactions);

  return {
    managementUrl: adapter.managementUrl,
    getPackages: () => runOperation('getPackages', getPackages),
    purchase: packageId =>
      runInteractiveOperation('purchase', () => purchasePackage(packageId)),
    restore: () => runInteractiveOperation('restore', restorePurchases),
    getStatus: () => runOperation('getStatus', getStatus),
  };
}
