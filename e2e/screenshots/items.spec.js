import { createWebsiteRedesignSample } from '../../dev/samples/websiteRedesign';
import { getField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  dragLine,
  enterItems,
  enterSections,
  getItemRow,
  openItemsStep,
} from '../support/itemsStep';

test.use({ reducedMotion: 'reduce' });

test.beforeEach(async ({ page, openApp, t }) => {
  await openApp();
  await openItemsStep({ page, t });
});

test('item list and editor', async ({ page, captureScreen, t }) => {
  await captureScreen('items-empty');

  await enterSections({ page, t }, createWebsiteRedesignSample().content);
  await expect(getItemRow(page, 'Product photography')).toBeVisible();
  await expect(page.getByText(t('wizard.saveStatus.saved'))).toBeVisible();
  await captureScreen('items-list');

  await getItemRow(page, 'Storefront build').tap();
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen('items-editor-options');
  await tapButton(page, t('common.moreOptions'));
  await captureScreen('items-editor');

  await getField(page, t('items.fields.quantity')).fill('999999999');
  await getField(page, t('items.fields.unitPrice')).fill('999999999.99');
  await tapButton(page, t('common.done'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('items-editor-limit');

  await tapButton(page, t('common.delete'));
  await expect(page.getByText(t('items.deleted'))).toBeVisible();
  await captureScreen('items-deleted');

  await dragLine(page, 1, 25);
  await captureScreen('items-dragging');
});

test('sections, discount and tax', async ({ page, captureScreen, t }) => {
  await tapButton(page, t('items.add'));
  await enterItems({ page, t }, [
    {
      description:
        'Structural survey of the east and west warehouses, with a written report',
      quantity: '12',
      unitPrice: 7_500_000_000_00,
    },
    { description: 'Printed manuals', unitPrice: 480_00, taxRate: '5' },
  ]);

  await tapButton(page, t('common.moreActions'));
  await captureScreen('items-menu');
  await tapButton(page, new RegExp(`^${t('items.section.add')}`));
  await getField(page, t('items.section.title')).fill('Aftercare');
  await captureScreen('items-section-editor');
  await tapButton(page, t('common.save'));

  await tapButton(page, t('common.moreActions'));
  await tapButton(page, new RegExp(`^${t('items.discount.title')}`));
  await getField(page, t('labels.discount')).fill('5');
  await captureScreen('items-discount');
  await tapButton(page, t('common.save'));
  await expect(getItemRow(page, t('items.discount.title'))).toBeVisible();
  await captureScreen('items-long-content');

  await tapButton(page, /^Aftercare/);
  await captureScreen('items-section-menu');
  await tapButton(page, t('common.close'));

  await tapButton(page, /^(GBP|EUR) · /);
  await captureScreen('items-tax');
  await tapButton(page, new RegExp(`^${t('profiles.tax.currency')},`));
  await page.getByRole('searchbox').fill('JPY');
  await page.getByRole('radio', { name: /^JPY/ }).tap();
  await tapButton(page, t('common.save'));
  await expect(
    page.getByRole('button', { name: t('items.priceChange.confirm') }),
  ).toBeVisible();
  await captureScreen('items-price-change');
});

test('unpriced items', async ({ page, captureScreen, t }) => {
  await tapButton(page, t('items.add'));
  await captureScreen('items-editor-new');
  await enterItems({ page, t }, [
    { description: 'Logo concepts' },
    { description: 'Brand guidelines' },
  ]);

  await expect(getItemRow(page, 'Brand guidelines')).toBeVisible();
  await captureScreen('items-unpriced');
  await tapButton(page, t('items.unpriced.action'));
  await expect(getField(page, t('items.fields.unitPrice'))).toBeFocused();
  await captureScreen('items-unpriced-editor');

  await tapButton(page, t('common.close'));
  await tapButton(page, t('wizard.preview'));
  await tapButton(page, t('detail.actions.share'));
  await expect(page.getByText(t('items.unpriced.shareTitle'))).toBeVisible();
  await captureScreen('items-unpriced-share');
});

test('breakdown of many tax rates', async ({ page, captureScreen, t }) => {
  await tapButton(page, t('items.add'));
  await enterItems(
    { page, t },
    ['4', '5', '7', '10', '19'].map(taxRate => ({
      description: 'Imported goods',
      unitPrice: 250_00,
      taxRate,
    })),
  );

  await tapButton(page, new RegExp(`^${t('labels.total')},`));
  await expect(page.getByText(t('items.breakdown'))).toBeVisible();
  await captureScreen('items-breakdown');
});
