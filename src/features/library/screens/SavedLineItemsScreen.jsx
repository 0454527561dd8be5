import LibraryScreen from '../components/LibraryScreen';
import SavedLineItemRow from '../components/SavedLineItemRow';
import SavedLineItemSheet from '../components/SavedLineItemSheet';

export default function SavedLineItemsScreen() {
  return (
    <LibraryScreen
      listName="lineItems"
      renderRow={(item, onPress) => (
        <SavedLineItemRow item={item} onPress={onPress} />
      )}
      Editor={SavedLineItemSheet}
    />
  );
}
