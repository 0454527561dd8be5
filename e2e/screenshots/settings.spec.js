import { expect, test } from '../support/fixtures';

test('settings with premium', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ isDemo: true });
  await page.getByRole('button', { name: t('settings.title') }).tap();
  await expect(page.getByText(t('settings.plan.active'))).toBeVisible();
  await captureScreen('settings');

  await page
    .getByText(t('settings.version', { appVersion: '' }))
    .scrollIntoViewIfNeeded();
  await captureScreen('settings-end');

  await page
    .getByRole('button', { name: t('settings.numbering.prefix') })
    .tap();
  await page
    .getByRole('textbox', { name: t('settings.numbering.nextNumber') })
    .fill('40');
  await expect(page.getByText(t('settings.numbering.skipped'))).toBeVisible();
  await captureScreen('settings-numbering');
});

test('settings on the free plan', async ({
  page,
  openApp,
  captureScreen,
  t,
}) => {
  await openApp();
  await page.getByRole('button', { name: t('settings.title') }).tap();
  await expect(page.getByText(t('settings.plan.free'))).toBeVisible();
  await captureScreen('settings-free');

  await page
    .getByRole('button', { name: t('settings.display.dateFormat') })
    .tap();
  await expect(page.getByRole('radio', { name: '2027-12-31' })).toBeVisible();
  await captureScreen('settings-date-format');
  await page.getByRole('radio', { name: '2027-12-31' }).tap();

  await page
    .getByRole('button', { name: t('settings.display.language') })
    .tap();
  await expect(page.getByRole('radio', { name: 'Italiano' })).toBeVisible();
  await captureScreen('settings-language');
});
