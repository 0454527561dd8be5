import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/**
 * Loads each `uri` as a one-page document. Tests read its `uri` prop, and fire
 * its `pageChange` and `error` events.
 */
export default function FakePdfView(props) {
  const notifyLoad = useEffectEvent(() => props.onLoad?.(1));
  useEffect(() => {
    notifyLoad();
  }, [props.uri]);

  return <View testID="pdf-view" {...props} />;
}
