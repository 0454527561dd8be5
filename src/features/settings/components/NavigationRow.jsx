import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/layout/ListRow';

export default function NavigationRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} />
  );
}
