import LibraryScreen from '../components/LibraryScreen';
import SavedItemRow from '../components/SavedItemRow';
import SavedItemSheet from '../components/SavedItemSheet';

export default function SavedLineItemsScreen() {
  return (
    <LibraryScreen
      listName="lineItems"
      renderRow={(item, onPress) => (
        <SavedItemRow item={item} onPress={onPress} />
      )}
      Editor={SavedItemSheet}
    />
  );
}
