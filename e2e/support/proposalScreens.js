import { expect } from './fixtures';

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Taps the topmost button named `name`. */
export function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

/** Opens the detail screen of a proposal near the top of the history. */
export async function openProposal({ page }, title) {
  await tapButton(page, new RegExp(`^${title}`));
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .first()
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}
