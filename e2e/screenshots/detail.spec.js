import { scrollToHeading, tapButton } from '../support/controls';
import {
  exposeDatabaseConnection,
  failDatabaseReads,
} from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';
import { openProposal } from '../support/proposalScreens';

test.use({ reducedMotion: 'reduce' });

test('sent proposal', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ isDemo: true });
  await openProposal(page, 'Website redesign');
  await captureScreen('detail-sent');
  await scrollToHeading(page, t('detail.items.title'));
  await scrollToHeading(page, t('document.options'));
  await captureScreen('detail-items');

  await tapButton(page, t('detail.mark.Accepted'));
  await page.getByRole('checkbox').tap();
  await captureScreen('detail-options');
  await tapButton(page, t('common.close'));

  await tapButton(page, t('common.edit'));
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen('detail-edit-warning');
  await tapButton(page, t('common.cancel'));

  await tapButton(page, t('common.moreActions'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('detail-menu');
  await tapButton(page, t('common.close'));

  await tapButton(page, t('detail.mark.Declined'));
  await expect(page.getByLabel(t('detail.actions.changeStatus'))).toBeVisible();
  await captureScreen('detail-declined');

  await scrollToHeading(page, t('document.paymentSchedule'));
  await captureScreen('detail-schedule');
  await scrollToHeading(page, t('document.scope'));
  await captureScreen('detail-texts');
  await scrollToHeading(page, t('document.preparedBy'));
  await captureScreen('detail-parties');
});

test('incomplete draft', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ isDemo: true });
  await tapButton(page, t('history.newProposal'));
  await tapButton(page, t('wizard.next'));
  await expect(page.getByLabel(t('proposal.fields.title'))).toBeVisible();
  await tapButton(page, t('common.close'));
  await tapButton(page, new RegExp(`^${t('proposal.untitled')}`));
  await expect(page.getByText(t('detail.actions.finish'))).toBeVisible();
  await captureScreen('detail-incomplete');

  await tapButton(page, t('detail.actions.share'));
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen('detail-requirements');
});

test('signing', async ({ page, openApp, captureScreen, swipe, t }) => {
  await openApp({ isDemo: true });
  await openProposal(page, 'Website redesign');
  await tapButton(page, new RegExp(`^${t('detail.actions.sign')}`));
  await expect(page.getByText(t('detail.signing.continue'))).toBeVisible();
  await captureScreen('signing-review');

  await tapButton(page, t('detail.signing.continue'));
  await expect(page.getByRole('checkbox')).toBeVisible();
  await captureScreen('signing-empty');

  await tapButton(page, t('detail.signing.accept'));
  await expect(page.getByText(t('validation.missingSignature'))).toBeVisible();
  await captureScreen('signing-errors');

  await page.getByRole('checkbox').tap();
  await page.getByLabel(t('detail.signing.name')).fill('Maya Okafor');
  const pad = page.getByRole('img', {
    name: t('document.acceptance.signature'),
  });
  await swipe(pad, { deltaX: 200, deltaY: -30 });
  await swipe(pad, { deltaX: -30, deltaY: 90 });
  await expect(pad.locator('path')).toHaveAttribute('d', /^M.+M.+$/);
  await captureScreen('signing-filled');

  await tapButton(page, t('detail.signing.accept'));
  await expect(
    page.getByText(t('detail.signing.signed.message')),
  ).toBeVisible();
  await captureScreen('signing-done');

  await tapButton(page, t('common.done'));
  await expect(page.getByLabel(t('detail.actions.changeStatus'))).toBeVisible();
  await captureScreen('detail-signed');

  await tapButton(page, t('detail.actions.changeStatus'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('detail-change-status');
  await tapButton(page, new RegExp(`^${t('detail.mark.Declined')}`));
  await expect(
    page.getByText(t('detail.statusChanged.Declined')),
  ).toBeVisible();
  await scrollToHeading(page, t('detail.timeline.title'));
  await captureScreen('detail-timeline');

  await tapButton(page, /Maya Okafor/);
  await expect(
    page.frameLocator('[title="PDF page 1"]').locator('h1'),
  ).toBeVisible();
  await captureScreen('preview-signed');
});

/** Runs in the page. Gives PR-0041 long names and 500 lines with large amounts. */
function enlargeDraft({ databaseDriver }) {
  return databaseDriver.connection.execAsync(`
    UPDATE proposal SET
      title = 'Booking app for the headquarters, the visitor center and all eleven regional offices',
      clientName = 'Donaudampfschifffahrtsgesellschaft Müller-Lüdenscheidt & Söhne GmbH'
      WHERE number = 'PR-0041';
    WITH RECURSIVE positions(position) AS (SELECT 2 UNION ALL SELECT position + 1 FROM positions WHERE position < 499)
    INSERT INTO lineItem (id, proposalId, position, description, quantity, unitPrice, discountPct, isOptional, billingPeriod)
      SELECT 'line-' || position, id, position, 'Installation and training, site ' || position,
        '12.5', 987654321, '0', 0, iif(position = 3, 'month', NULL)
      FROM positions, proposal WHERE number = 'PR-0041';
  `);
}

test('long proposal and failed read', async ({
  page,
  openApp,
  evaluateServices,
  captureScreen,
  t,
}) => {
  await openApp({ isDemo: true, configureServices: exposeDatabaseConnection });
  await evaluateServices(enlargeDraft);
  await openProposal(page, 'Booking app');
  await captureScreen('detail-long');
  await page.getByText(t('labels.subtotal')).scrollIntoViewIfNeeded();
  await captureScreen('detail-long-totals');
  await tapButton(page, t('common.back'));

  await evaluateServices(failDatabaseReads);
  await tapButton(page, /^Website redesign/);
  await expect(page.getByText(t('detail.loadFailure.title'))).toBeVisible();
  await captureScreen('detail-failure');
});
