import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';

export default function DeleteButton({ onPress }) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={Trash}
      color="error"
      label={t('common.delete')}
      onPress={onPress}
    />
  );
}
