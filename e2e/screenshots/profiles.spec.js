import { getButton, tapButton } from '../support/controls';
import { chooseLogo } from '../support/filePickers';
import { expect, test } from '../support/fixtures';

const LONG_NAME =
  'Architektur- und Ingenieurgemeinschaft Sonnenschein, Müller-Lüdenscheid & Söhne';

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

test('existing profiles', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ isDemo: true });
  await getButton(page, t('profiles.list.title')).tap();
  await expect(page.getByText(t('profiles.list.explanation'))).toBeVisible();
  await captureScreen('profiles');

  await getButton(page, /^Northline Studio/).tap();
  await expect(getButton(page, t('profiles.logo.replace'))).toBeVisible();
  await captureScreen('profile-edit');

  await getButton(page, new RegExp(`^${t('profiles.tax.currency')},`)).tap();
  await expect(page.getByRole('radio', { name: /^AED/ })).toBeVisible();
  await captureScreen('profile-currency');
  await page.getByRole('searchbox').fill('dollar');
  await expect(page.getByRole('radio', { name: /^CAD/ })).toBeVisible();
  await captureScreen('profile-currency-search');
  await tapButton(page, t('common.close'));

  await getButton(page, t('common.moreOptions')).tap();
  await scrollToTop(page.getByText(t('profiles.form.defaults')));
  await captureScreen('profile-edit-defaults');
  await scrollToTop(getButton(page, t('common.moreOptions')));
  await captureScreen('profile-edit-brand');
  await scrollToTop(
    page.getByRole('heading', { name: t('profiles.form.taxDetails') }),
  );
  await captureScreen('profile-edit-tax-details');

  await getButton(page, t('common.delete')).tap();
  await expect(page.getByText(t('profiles.delete.inUseTitle'))).toBeVisible();
  await captureScreen('profile-in-use');
});

test('first profile', async ({
  page,
  openApp,
  captureScreen,
  evaluateServices,
  t,
}) => {
  await openApp();
  await getButton(page, t('profiles.list.title')).tap();
  await expect(page.getByText(t('profiles.list.emptyTitle'))).toBeVisible();
  await captureScreen('profiles-empty');

  await getButton(page, t('profiles.list.add')).tap();
  await getButton(page, t('common.save')).tap();
  await expect(page.getByText(t('validation.required'))).toBeVisible();
  await captureScreen('profile-new-invalid');

  await page.getByLabel(t('profiles.form.name')).fill(LONG_NAME);
  await chooseLogo({ page, t });
  await evaluateServices(({ logoPicker }) => {
    logoPicker.pickLogo = async () => ({ status: 'denied' });
  });
  await getButton(page, t('profiles.logo.replace')).tap();
  await expect(page.getByText(t('profiles.logo.denied'))).toBeVisible();
  await captureScreen('profile-photos-denied');

  await getButton(page, t('common.save')).tap();
  await expect(page.getByText(t('profiles.edit.saved'))).toBeVisible();
  await expect(page.getByText(t('profiles.edit.saved'))).not.toBeInViewport();
  await captureScreen('profiles-long-name');
});
