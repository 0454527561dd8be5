import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

// FlashList would otherwise follow a visible row when an edit or a filter moves it.
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * A layout event can arrive after `data` has shrunk below `index`, and FlashList
 * then throws: https://github.com/Shopify/flash-list/issues/2291
 */
function Cell({ index, onLayout, ...viewProps }) {
  const listContext = useFlashListContext();

  function handleLayout(event) {
    if (listContext.getRef()?.getLayout(index)) onLayout(event);
  }

  return <View onLayout={handleLayout} {...viewProps} />;
}

/**
 * Takes FlashList's props. `data` must not change in a transition or a deferred
 * render: FlashList mutates its state while rendering, so an interruption corrupts it.
 */
export default function RecyclerList(listProps) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
