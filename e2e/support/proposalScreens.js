import { tapButton } from './controls';
import { expect } from './fixtures';

/** Opens the detail screen of a proposal near the top of the history. */
export async function openProposal(page, title) {
  await tapButton(page, new RegExp(`^${title}`));
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}
