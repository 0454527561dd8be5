import { getField, tapButton } from '../support/controls';
import {
  exposeDatabaseConnection,
  failDatabaseReads,
} from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';
import { openProposal } from '../support/proposalScreens';

test('saved lists', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ isDemo: true });
  await tapButton(page, t('settings.title'));

  await tapButton(page, t('settings.library.items'));
  await expect(page.getByText('Storefront build')).toBeVisible();
  await captureScreen('library-items');
  await tapButton(page, /^Storefront build/);
  await expect(page.getByText(t('library.lineItems.edit'))).toBeVisible();
  await captureScreen('library-item-editor');
  await tapButton(page, t('common.close'));
  await page
    .getByRole('searchbox', { name: t('library.lineItems.search') })
    .fill('plumbing');
  await expect(page.getByText(t('common.noMatches'))).toBeVisible();
  await captureScreen('library-no-matches');
  await tapButton(page, t('common.back'));

  await tapButton(page, t('settings.library.clients'));
  await expect(page.getByText('office@fern.example')).toBeVisible();
  await captureScreen('library-clients');
  await tapButton(page, /^Fern Bikes/);
  await getField(page, t('proposal.fields.clientName')).fill('kiln bakery');
  await tapButton(page, t('common.save'));
  await expect(page.getByText(t('validation.nameInUse'))).toBeVisible();
  await captureScreen('library-client-name-in-use');
  await tapButton(page, t('common.close'));
  await tapButton(page, t('common.discard.confirm'));
  await tapButton(page, t('common.back'));

  await tapButton(page, t('settings.library.templates'));
  await tapButton(page, /^Online store/);
  await expect(page.getByText(t('templates.rename'))).toBeVisible();
  await captureScreen('library-template-rename');
});

test('empty and failed lists', async ({
  page,
  openApp,
  captureScreen,
  evaluateServices,
  t,
}) => {
  await openApp({ configureServices: exposeDatabaseConnection });
  await tapButton(page, t('settings.title'));

  await tapButton(page, t('settings.library.templates'));
  await expect(page.getByText(t('library.templates.emptyTitle'))).toBeVisible();
  await captureScreen('library-empty');
  await tapButton(page, t('common.back'));

  await evaluateServices(failDatabaseReads);
  await tapButton(page, t('settings.library.clients'));
  await expect(page.getByText(t('library.loadFailed.title'))).toBeVisible();
  await captureScreen('library-error');
});

test('save as template', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ isDemo: true });
  await openProposal(page, 'Booking app');

  await tapButton(page, t('common.moreActions'));
  await tapButton(page, t('detail.actions.saveTemplate'));
  await expect(page.getByText(t('templates.save.hint'))).toBeVisible();
  await captureScreen('library-template-save');
});

test('templates and suggestions', async ({
  page,
  openApp,
  captureScreen,
  t,
}) => {
  await openApp({ isDemo: true });
  await tapButton(page, t('history.newProposal'));

  await tapButton(page, new RegExp(`^${t('templates.picker.browse')}`));
  await expect(page.getByText(t('templates.picker.builtIn'))).toBeVisible();
  await captureScreen('library-template-sheet');
  await page
    .getByRole('radio', { name: t('templates.builtIn.website.summary') })
    .tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('library-template-picker');

  await tapButton(page, t('wizard.next'));
  await expect(page.getByText(t('library.clients.recent'))).toBeVisible();
  await captureScreen('library-recent-clients');
  await getField(page, t('proposal.fields.clientName')).fill('Har');
  await expect(page.getByText('office@hartwell.example')).toBeVisible();
  await captureScreen('library-client-suggestions');
  await tapButton(page, /^Harbor Coffee/);

  await page.getByRole('tab', { name: t('wizard.steps.items') }).tap();
  await expect(page.getByText(t('items.unpriced.action'))).toBeVisible();
  await captureScreen('library-built-in-items');
  await tapButton(page, t('common.moreActions'));
  await tapButton(page, t('items.addFromPast'));
  await page.getByRole('checkbox', { name: 'Research workshop' }).tap();
  await page.getByRole('checkbox', { name: 'Storefront build' }).tap();
  await captureScreen('library-past-items');
  await tapButton(page, t('library.pastItems.add', { count: 2 }));

  await tapButton(page, t('items.add'));
  await getField(page, t('items.fields.description')).fill('des');
  await expect(page.getByText('Concept and design')).toBeVisible();
  await captureScreen('library-item-suggestions');
});
