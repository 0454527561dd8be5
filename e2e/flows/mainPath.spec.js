import path from 'node:path';
import { expect, test } from '../support/fixtures';

const LOGO_PATH = path.join(__dirname, '../../src/assets/icon.png');

test('a first proposal is written, shared, marked Sent and kept after a restart', async ({
  page,
  openApp,
}) => {
  const getButton = name => page.getByRole('button', { name, exact: true });
  const getField = name => page.getByRole('textbox', { name, exact: true });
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
    await getButton('Create a proposal').tap();
    const fileChooser = page.waitForEvent('filechooser');
    await getButton('Add logo').tap();
    await (await fileChooser).setFiles(LOGO_PATH);
    await expect(getButton('Replace logo')).toBeVisible();
    await getField('Company name').fill('Northline Studio');
    await getField('Tax rate').fill('20');
    await getButton('Create profile').tap();
    await getButton('Next').tap();
  });

  await test.step('client', async () => {
    await getField('Project title').fill('Website redesign');
    await getField('Client name').fill('Harbor Coffee Co.');
    await getButton('Next').tap();
  });

  await test.step('scope', async () => {
    await getButton('Bullet in Scope').tap();
    await page.keyboard.type('Twelve page layouts');
    await expect(getField('Scope')).toHaveValue('- Twelve page layouts');
    await getButton('Next').tap();
  });

  await test.step('items', async () => {
    await getButton('Add item').tap();
    await getField('Description').fill('Interface design');
    await getField('Quantity').fill('2');
    await getField('Unit price').fill('150');
    await getButton('Done').tap();
    await getButton('Next').tap();
  });

  await test.step('terms', async () => {
    await getField('Terms').fill('Payment within 14 days.');
    await getButton('Preview PDF').tap();
  });

  await test.step('preview and share', async () => {
    await expect(page.getByText('PR-0001.pdf')).toBeVisible();
    await expectCompletePdf();
    await getButton('Share').tap();
    await getButton('Mark as sent').tap();
    await expect(page.getByText('Marked as sent')).toBeVisible();
  });

  await test.step('restart', async () => {
    await openApp();
    await getButton(
      /^Website redesign, Harbor Coffee Co\., £360\.00, Sent/,
    ).tap();
    await getButton('Preview PDF').tap();
    await expectCompletePdf();
  });
});
