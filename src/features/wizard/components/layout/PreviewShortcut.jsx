import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../../components/buttons/IconButton';
import { ROUTES } from '../../../../constants/routeNames';
import { useActionAfterSave } from '../../hooks/useActionAfterSave';
import { useDraftField } from '../../hooks/useDraftField';

/** Opens the preview over the wizard, so that Back returns to the same step. */
export default function PreviewShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const proposalId = useDraftField('id');

  const [openPreview, isPending] = useActionAfterSave(() =>
    navigation.navigate(ROUTES.PDF_PREVIEW, { proposalId }),
  );

  return (
    <IconButton
      icon={Eye}
      label={t('wizard.preview')}
      isLoading={isPending}
      onPress={() => openPreview()}
    />
  );
}
