import { getButton, getField } from '../support/controls';
import { chooseLogo } from '../support/filePickers';
import { expect, test } from '../support/fixtures';

test('a first proposal is written, shared, marked Sent and kept after a restart', async ({
  page,
  openApp,
  t,
}) => {
  const pdfPage = page.frameLocator('[title="PDF page 1"]');

  async function expectCompletePdf() {
    await expect(pdfPage.locator('img').first()).toBeVisible();
    for (const text of [
      'PR-0001',
      'Northline Studio',
      'Harbor Coffee Co.',
      'Twelve page layouts',
      'Interface design',
      '£360.00',
      'Payment within 14 days.',
    ]) {
      await expect(pdfPage.locator('body')).toContainText(text);
    }
  }

  await test.step('sender', async () => {
    await openApp();
    await getButton(page, 'Create a proposal').tap();
    await chooseLogo({ page, t });
    await expect(getButton(page, 'Replace logo')).toBeVisible();
    await getField(page, 'Company name').fill('Northline Studio');
    await getField(page, 'Tax rate').fill('20');
    await getButton(page, 'Create profile').tap();
    await getButton(page, 'Next').tap();
  });

  await test.step('client', async () => {
    await getField(page, 'Project title').fill('Website redesign');
    await getField(page, 'Client name').fill('Harbor Coffee Co.');
    await getButton(page, 'Next').tap();
  });

  await test.step('scope', async () => {
    await getButton(page, 'Bullet in Scope').tap();
    await page.keyboard.type('Twelve page layouts');
    await expect(getField(page, 'Scope')).toHaveValue('- Twelve page layouts');
    await getButton(page, 'Next').tap();
  });

  await test.step('items', async () => {
    await getButton(page, 'Add item').tap();
    await getField(page, 'Description').fill('Interface design');
    await getField(page, 'Quantity').fill('2');
    await getField(page, 'Unit price').fill('150');
    await getButton(page, 'Done').tap();
    await getButton(page, 'Next').tap();
  });

  await test.step('terms', async () => {
    await getField(page, 'Terms').fill('Payment within 14 days.');
    await getButton(page, 'Preview PDF').tap();
  });

  await test.step('preview and share', async () => {
    await expect(page.getByText('PR-0001.pdf')).toBeVisible();
    await expectCompletePdf();
    await getButton(page, 'Share').tap();
    await getButton(page, 'Mark as sent').tap();
    await expect(page.getByText('Marked as sent')).toBeVisible();
  });

  await test.step('restart', async () => {
    await openApp();
    await getButton(
      page,
      /^Website redesign, Harbor Coffee Co\., £360\.00, Sent/,
    ).tap();
    await getButton(page, 'Preview PDF').tap();
    await expectCompletePdf();
  });
});
