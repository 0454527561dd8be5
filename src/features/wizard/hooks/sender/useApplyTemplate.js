import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { useConfirmation } from '../../../../components/feedback/useConfirmation';
import { useServices } from '../../../../contexts/ServicesContext';
import { createBuiltInTemplate } from '../../../../domain/builtInTemplates';
import { pickFields } from '../../../../domain/objects';
import {
  getTemplateChanges,
  overwritesContent,
  PRICE_BASIS_FIELDS,
} from '../../../../domain/template';
import { getTranslator } from '../../../../i18n';
import { changeDraft, selectDraft } from '../../../../store/slices/draftSlice';
import { selectProfile } from '../../../../store/slices/profilesSlice';
import { updateDocumentOptions } from '../../../../store/slices/proposalsSlice';
import { usePriceChange } from '../items/usePriceChange';

/** A built-in template is listed in the app's language and applied in the document's. */
function translateTemplate(template, language) {
  return template.isBuiltIn
    ? createBuiltInTemplate(template.id, getTranslator(language))
    : template;
}

/** Returns `applyTemplate(template)`, which fills the open draft and resolves to false if the user declines. */
export function useApplyTemplate() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const { createId } = useServices();
  const requestConfirmation = useConfirmation();
  const confirmPriceChange = usePriceChange();

  function confirmOverwrite({ name }) {
    return requestConfirmation({
      title: t('templates.apply.title'),
      message: t('templates.apply.message', { name }),
      confirmLabel: t('templates.replace'),
      isDestructive: true,
    });
  }

  return async function applyTemplate(selectedTemplate) {
    const state = store.getState();
    const draft = selectDraft(state);
    const sender = selectProfile(state, draft.profileId);
    const { language } = draft.documentOptions;
    const template = translateTemplate(selectedTemplate, language);
    const changes = getTemplateChanges(template, sender, createId);

    if (
      overwritesContent(changes, draft, sender) &&
      !(await confirmOverwrite(selectedTemplate))
    )
      return false;

    // The draft keeps its currency and tax mode, and the template's prices move to them.
    const priceChanges = await confirmPriceChange(
      {
        ...draft,
        ...changes,
        ...pickFields(template.content, PRICE_BASIS_FIELDS),
      },
      pickFields(draft, PRICE_BASIS_FIELDS),
    );
    if (!priceChanges) return false;

    const { documentOptions } = template.content;
    if (documentOptions) {
      await dispatch(
        updateDocumentOptions({
          proposalId: draft.id,
          changes: documentOptions,
        }),
      ).unwrap();
    }
    dispatch(changeDraft({ ...changes, ...priceChanges }));
    return true;
  };
}
