import path from 'node:path';
import { expect } from './fixtures';

const LOGO_PATH = path.join(__dirname, '../../src/assets/icon.png');

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Taps the topmost button named `name`. */
export function tapButton(page, name) {
  return getButton(page, name).last().tap();
}

/** Taps the button that opens a file picker, and picks `file`: a path or a `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName, file) {
  const chooserEvent = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await chooserEvent).setFiles(file);
}

export function chooseLogo({ page, t }) {
  return chooseFile(page, t('profiles.logo.add'), LOGO_PATH);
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
