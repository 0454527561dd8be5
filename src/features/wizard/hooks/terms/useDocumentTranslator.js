import { getTranslator } from '../../../../i18n';
import { useDraftField } from '../useDraftField';

/** Returns a `t` function for text that is printed, which follows the document's language. */
export function useDocumentTranslator() {
  return getTranslator(useDraftField('documentOptions').language);
}
