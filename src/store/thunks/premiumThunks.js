import { createThunk } from '../createThunk';
import { saveSettings } from '../slices/settingsSlice';

async function cachePremiumStatus(
  { isPremium },
  { dispatch, extra: { getCurrentDate } },
) {
  const premiumCheckedAt = getCurrentDate().toISOString();
  await dispatch(
    saveSettings({ cachedIsPremium: isPremium, premiumCheckedAt }),
  ).unwrap();
}

/** A rejection leaves the cached status as it is. */
export const refreshPremiumStatus = createThunk(
  'premium/refreshStatus',
  async (_argument, thunkApi) => {
    await cachePremiumStatus(
      await thunkApi.extra.billing.getStatus(),
      thunkApi,
    );
  },
);
