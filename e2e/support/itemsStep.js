import { toMajorUnits } from '../../src/domain/money';
import { getField, tapButton } from './controls';
import { expect } from './fixtures';

const DRAG_STEP_COUNT = 30;

export function getItemRow(page, description) {
  return page.getByRole('button', { name: new RegExp(`^${description}, `) });
}

/** Goes from the empty history to step 4 of a first proposal. */
export async function openItemsStep({ page, t }, { taxRate = '20' } = {}) {
  await tapButton(page, t('history.empty.create'));
  await getField(page, t('profiles.form.name')).fill('Northline Studio');
  await getField(page, t('profiles.tax.rate')).fill(taxRate);
  await tapButton(page, t('wizard.sender.createProfile'));
  await tapButton(page, t('wizard.next'));
  await getField(page, t('proposal.fields.title')).fill('Website redesign');
  await getField(page, t('proposal.fields.clientName')).fill(
    'Harbor Coffee Co.',
  );
  await tapButton(page, t('wizard.next'));
  await expect(getField(page, t('proposal.fields.scope'))).toBeVisible();
  await tapButton(page, t('wizard.next'));
  await expect(page.getByText(t('items.empty.title'))).toBeVisible();
}

/** Types `lineItem` into a blank item editor, and skips the fields that have their default. */
async function fillItemForm({ page, t }, lineItem) {
  const {
    description,
    details,
    quantity = '1',
    unit,
    unitPrice,
    discountPct = '0',
    taxRate,
    isOptional,
  } = lineItem;
  const fillField = (labelKey, text) => getField(page, t(labelKey)).fill(text);

  await expect(getField(page, t('items.fields.description'))).toBeEmpty();
  await expect(getField(page, t('items.fields.description'))).toBeFocused();
  await fillField('items.fields.description', description);
  if (quantity !== '1') await fillField('items.fields.quantity', quantity);
  if (unit) await fillField('items.fields.unit', unit);
  if (unitPrice)
    await fillField('items.fields.unitPrice', toMajorUnits(unitPrice, 'EUR'));
  if (discountPct !== '0') await fillField('labels.discount', discountPct);

  if (details || taxRate || isOptional)
    await tapButton(page, t('common.moreOptions'));
  if (details) await fillField('items.fields.details', details);
  if (taxRate) {
    await page.getByRole('radio', { name: t('items.editor.customTax') }).tap();
    await fillField('items.fields.taxRate', taxRate);
  }
  if (isOptional)
    await page
      .getByRole('switch', { name: t('items.fields.isOptional') })
      .tap();
}

/** Enters `lineItems` in the open, blank item editor, and closes it. */
export async function enterItems({ page, t }, lineItems) {
  for (const lineItem of lineItems) {
    await fillItemForm({ page, t }, lineItem);
    await tapButton(
      page,
      lineItem === lineItems.at(-1)
        ? t('common.done')
        : t('items.editor.addAnother'),
    );
  }
}

export async function addSectionWithItems({ page, t }, title, lineItems) {
  await tapButton(page, t('common.moreActions'));
  await tapButton(page, new RegExp(`^${t('items.section.add')}`));
  await getField(page, t('items.section.title')).fill(title);
  await tapButton(page, t('items.section.saveAndAddItem'));
  await enterItems({ page, t }, lineItems);
}

/** Enters every section of a sample's `content`, with its lines. */
export async function enterSections({ page, t }, { sections, lineItems }) {
  for (const { id, title } of sections) {
    await addSectionWithItems(
      { page, t },
      title,
      lineItems.filter(({ sectionId }) => sectionId === id),
    );
  }
}

/** Drags the line at `lineIndex` by its handle, and leaves the mouse button down. */
export async function dragLine(page, lineIndex, deltaY) {
  const handle = page.getByTestId('drag-handle').nth(lineIndex);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  // The list enlarges a row when its drag has started.
  await expect
    .poll(async () => (await handle.boundingBox()).height)
    .toBeGreaterThan(height);
  await page.mouse.move(x + width / 2, y + height / 2 + deltaY, {
    steps: DRAG_STEP_COUNT,
  });
}
