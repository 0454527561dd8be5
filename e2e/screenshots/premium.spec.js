import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('paywall states', async ({
  page,
  openApp,
  captureScreen,
  evaluateServices,
  t,
}) => {
  const upgradeButton = page.getByRole('button', {
    name: t('premium.upgrade'),
  });
  const purchaseButton = page.getByRole('button', {
    name: t('premium.paywall.purchase'),
  });
  await openApp({
    isDemo: true,
    configureServices: ({ billing }) => billing.setPremium(false),
  });
  await expect(upgradeButton).toBeInViewport();
  await captureScreen('premium-lapsed-history');

  await evaluateServices(({ billing }) => billing.pauseCalls());
  await upgradeButton.tap();
  await expect(page.getByText(t('premium.paywall.loading'))).toBeVisible();
  await captureScreen('paywall-loading');

  await evaluateServices(({ billing }) => {
    billing.setUnavailable(true);
    billing.resumeCalls();
  });
  await expect(page.getByText(t('premium.paywall.unavailable'))).toBeVisible();
  await captureScreen('paywall-unavailable');

  await evaluateServices(({ billing }) => billing.setUnavailable(false));
  await purchaseButton.tap();
  await expect(page.getByText(t('premium.periods.year.title'))).toBeVisible();
  await expect(purchaseButton).toBeInViewport({ ratio: 1 });
  await captureScreen('paywall');

  await evaluateServices(({ billing }) => {
    billing.setPurchaseOutcome('pending');
    billing.pauseCalls();
  });
  await purchaseButton.tap();
  await expect(purchaseButton).toBeDisabled();
  await captureScreen('paywall-purchasing');

  await evaluateServices(({ billing }) => billing.resumeCalls());
  await expect(page.getByText(t('premium.paywall.pending'))).toBeVisible();
  await captureScreen('paywall-pending');
});

test('legal documents', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await page.getByRole('button', { name: t('settings.title') }).tap();

  await page.getByRole('button', { name: t('premium.terms.title') }).tap();
  await expect(page.getByText(t('premium.terms.summary'))).toBeVisible();
  await captureScreen('premium-terms');
  await tapButton(page, t('common.back'));

  await page.getByRole('button', { name: t('premium.privacy.title') }).tap();
  await expect(page.getByText(t('premium.privacy.summary'))).toBeVisible();
  await captureScreen('premium-privacy');
});
