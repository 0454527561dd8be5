import { getButton, getField } from '../support/controls';
import {
  exposeDatabaseConnection,
  failDatabaseReads,
  failDatabaseWrites,
} from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';

const getStep = (page, step) => page.getByRole('tab').nth(step - 1);

async function editDemoDraft({ page, openApp, t }) {
  await openApp({ isDemo: true, configureServices: exposeDatabaseConnection });
  await getButton(page, /^Booking app/).tap();
  await getButton(page, t('common.edit')).tap();
}

test('first profile', async ({ page, openApp, captureScreen, t }) => {
  await openApp();

  await getButton(page, t('history.empty.create')).tap();

  await expect(getField(page, t('profiles.form.name'))).toBeVisible();
  await captureScreen('wizard-first-profile');
});

test('new proposal', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ isDemo: true });

  await getButton(page, t('history.newProposal')).tap();
  await expect(page.getByText(t('wizard.sender.title'))).toBeVisible();
  await captureScreen('wizard-sender');

  await getButton(page, t('wizard.next')).tap();
  await expect(getButton(page, /^Harbor Coffee/)).toBeVisible();
  await captureScreen('wizard-client-empty');

  await getField(page, t('proposal.fields.title')).fill(
    'Loyalty app for twelve coffee shops and the online store',
  );
  await getButton(page, /^Harbor Coffee/).tap();
  await getField(page, t('proposal.fields.clientEmail')).fill('hello@harbor');
  await getField(page, t('proposal.fields.clientAddress')).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('wizard-client-invalid');

  await getField(page, t('proposal.fields.clientEmail')).clear();
  await getButton(page, t('wizard.next')).tap();
  await expect(page.getByText(t('wizard.saveStatus.saved'))).toBeVisible();
  await captureScreen('wizard-scope');

  await getStep(page, 1).tap();
  await getButton(page, t('wizard.sender.addProfile')).tap();
  await expect(getField(page, t('profiles.form.name'))).toBeVisible();
  await captureScreen('wizard-new-profile');
});

test('terms', async ({ page, openApp, captureScreen, t }) => {
  await editDemoDraft({ page, openApp, t });

  await getStep(page, 5).tap();
  await expect(page.getByText(t('wizard.terms.title'))).toBeVisible();
  await captureScreen('wizard-terms');

  const dateLabel = t('proposal.fields.validUntil');
  await page.getByRole('button', { name: dateLabel }).tap();
  await page.getByLabel(dateLabel, { exact: true }).last().fill('2027-01-02');
  await getButton(page, t('common.done')).tap();
  await expect(page.getByText(t('wizard.validity.pastDate'))).toBeVisible();
  await captureScreen('wizard-past-date');

  await getButton(page, t('wizard.validity.clear')).tap();
  await page.getByRole('button', { name: t('wizard.schedule.add') }).tap();
  await expect(getButton(page, /^30 \/ 70/)).toBeVisible();
  await captureScreen('wizard-schedule-presets');

  await getButton(page, /^30 \/ 70/).tap();
  await expect(getButton(page, t('wizard.schedule.remove'))).toBeVisible();
  await captureScreen('wizard-schedule');

  await getField(page, t('wizard.schedule.percentLabel', { number: 2 })).fill(
    '60',
  );
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen('wizard-schedule-invalid');
});

test('questions and failures', async ({
  page,
  openApp,
  captureScreen,
  evaluateServices,
  t,
}) => {
  await editDemoDraft({ page, openApp, t });

  await getStep(page, 5).tap();
  await getField(page, t('proposal.fields.terms')).fill('Net 60.');
  await page
    .getByText(t('wizard.terms.saveToProfile'))
    .scrollIntoViewIfNeeded();
  await captureScreen('wizard-save-to-profile');

  await getStep(page, 1).tap();
  await page.getByRole('radio', { name: 'Northline Workshops' }).tap();
  await expect(page.getByText(t('wizard.sender.replace.title'))).toBeVisible();
  await captureScreen('wizard-sender-change');

  await getButton(page, t('wizard.sender.replace.cancel')).tap();
  await getButton(page, t('common.cancel')).tap();
  await evaluateServices(failDatabaseWrites);
  await getStep(page, 3).tap();
  await expect(page.getByText(t('wizard.saveFailed'))).toBeVisible();
  await captureScreen('wizard-save-failure');

  await getButton(page, t('common.close')).tap();
  await expect(page.getByText(t('wizard.leave.title'))).toBeVisible();
  await captureScreen('wizard-leave-unsaved');

  await getButton(page, t('wizard.leave.confirm')).tap();
  await evaluateServices(failDatabaseReads);
  await getButton(page, t('common.edit')).tap();
  await expect(page.getByText(t('detail.loadFailure.message'))).toBeVisible();
  await captureScreen('wizard-load-failure');
});
