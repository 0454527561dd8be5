import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useConfirmation } from '../../../../components/feedback/useConfirmation';
import {
  createSenderChanges,
  findEditedSenderGroups,
} from '../../../../domain/senderChange';
import {
  changeDraft,
  selectDraft,
  selectDraftPricing,
} from '../../../../store/slices/draftSlice';
import { selectProfile } from '../../../../store/slices/profilesSlice';
import { usePriceChange } from '../items/usePriceChange';

/** Returns `changeSender(profileId)`, which asks before the profile's defaults replace edited values. */
export function useSenderChange() {
  const { t } = useTranslation();
  const store = useStore();
  const requestConfirmation = useConfirmation();
  const confirmPriceChange = usePriceChange();

  async function requestKeptGroups(editedGroups, profile) {
    if (editedGroups.length === 0) return [];
    const shouldReplace = await requestConfirmation({
      title: t('wizard.sender.replace.title'),
      message: t('wizard.sender.replace.message', {
        name: profile.name,
        fields: editedGroups
          .map(group => t(`wizard.sender.groups.${group}`))
          .join(', '),
      }),
      confirmLabel: t('wizard.sender.replace.confirm'),
      cancelLabel: t('wizard.sender.replace.cancel'),
    });
    return shouldReplace ? [] : editedGroups;
  }

  return async function changeSender(profileId) {
    const state = store.getState();
    const draft = selectDraft(state);
    if (profileId === draft.profileId) return;
    // A new draft gets its sender's defaults when it is created.
    if (!draft.id) {
      store.dispatch(changeDraft({ profileId }));
      return;
    }

    const profile = selectProfile(state, profileId);
    const currentProfile = selectProfile(state, draft.profileId);
    const keptGroups = await requestKeptGroups(
      findEditedSenderGroups(draft, currentProfile, profile),
      profile,
    );
    const changes = await confirmPriceChange(
      selectDraftPricing(state),
      createSenderChanges(profile, keptGroups),
    );
    if (changes) store.dispatch(changeDraft(changes));
  };
}
