import { View } from 'react-native';
import { useLoadNotification } from '../useLoadNotification';

/**
 * Loads each `uri` as a one-page document. Tests read its `uri` prop, and fire
 * its `pageChange` and `error` events.
 */
export default function FakePdfView(props) {
  useLoadNotification({ ...props, pageCount: 1 });
  return <View testID="pdf-view" {...props} />;
}
