import { useNavigation } from '@react-navigation/native';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../../components/layout/ListGroup';
import ListRow from '../../../components/layout/ListRow';
import { ROUTES } from '../../../constants/routeNames';

export default function SignatureEntry({ proposalId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={Signature}
        title={t('detail.actions.sign')}
        subtitle={t('detail.actions.signHint')}
        onPress={() => navigation.navigate(ROUTES.SIGNATURE, { proposalId })}
      />
    </ListGroup>
  );
}
