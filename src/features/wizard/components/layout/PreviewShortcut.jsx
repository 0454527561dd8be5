import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import IconButton from '../../../../components/buttons/IconButton';
import { ROUTES } from '../../../../constants/routeNames';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { saveDraft } from '../../../../store/slices/draftSlice';
import { useDraftField } from '../../hooks/useDraftField';

/** Opens the preview over the wizard. The preview prints the stored proposal, so this saves first. */
export default function PreviewShortcut() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const proposalId = useDraftField('id');

  const [openPreview, isPending] = useAsyncAction(async () => {
    Keyboard.dismiss();
    await dispatch(saveDraft()).unwrap();
    navigation.navigate(ROUTES.PDF_PREVIEW, { proposalId });
  });

  return (
    <IconButton
      icon={Eye}
      label={t('wizard.preview')}
      isLoading={isPending}
      onPress={() => openPreview()}
    />
  );
}
