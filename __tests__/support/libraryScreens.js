import { pressButton } from './controls';
import { renderApp } from './renderApp';

/** Stores a draft with `content` beside the library's records, and opens the wizard on it. */
export async function editDraft(library, content) {
  const { id, number } = await library.addProposal(content);
  await renderApp(library.services);
  await pressButton(new RegExp(number));
  await pressButton('Edit');
  return { getStoredProposal: () => library.getProposal(id) };
}
