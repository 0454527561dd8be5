import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/feedback/useConfirmation';
import { ROUTES } from '../constants/routeNames';
import { listUnpricedLineItems } from '../domain/lineItems';
import { WIZARD_STEPS } from '../domain/proposal';

const MAX_LISTED_ITEM_COUNT = 6;

/**
 * Returns `confirmUnpricedItems(proposal)`, which resolves to whether it may be
 * shared. It asks instead of refusing, because a line can be free on purpose.
 */
export function useUnpricedConfirmation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const requestConfirmation = useConfirmation();

  function openItemsStep(proposalId) {
    const params = { proposalId, step: WIZARD_STEPS.ITEMS };
    // `popTo` closes the preview, and reuses a wizard that is open under it.
    if (route.name === ROUTES.PDF_PREVIEW)
      navigation.popTo(ROUTES.WIZARD, params);
    else navigation.navigate(ROUTES.WIZARD, params);
  }

  function listDescriptions(lineItems) {
    const descriptions = lineItems
      .slice(0, MAX_LISTED_ITEM_COUNT)
      .map(({ description }) => description);
    const omittedCount = lineItems.length - descriptions.length;
    if (omittedCount === 0) return descriptions;
    return [
      ...descriptions,
      t('items.unpriced.more', { itemCount: omittedCount }),
    ];
  }

  return async function confirmUnpricedItems({ id, lineItems }) {
    const unpricedItems = listUnpricedLineItems(lineItems);
    if (unpricedItems.length === 0) return true;

    return requestConfirmation({
      title: t('items.unpriced.shareTitle'),
      message: t('items.unpriced.message', { count: unpricedItems.length }),
      listItems: listDescriptions(unpricedItems),
      preferredAction: {
        label: t('items.unpriced.action'),
        onPress: () => openItemsStep(id),
      },
      confirmLabel: t('items.unpriced.shareAnyway'),
    });
  };
}
