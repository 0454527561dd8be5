import ClientRow from '../../../components/library/ClientRow';
import LibraryScreen from '../components/LibraryScreen';
import SavedClientSheet from '../components/SavedClientSheet';

export default function SavedClientsScreen() {
  return (
    <LibraryScreen
      listName="clients"
      renderRow={(client, onPress) => (
        <ClientRow client={client} onPress={onPress} />
      )}
      Editor={SavedClientSheet}
    />
  );
}
