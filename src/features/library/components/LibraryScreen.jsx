import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../../components/layout/Screen';
import { useContentPadding } from '../../../components/layout/useContentPadding';
import LibraryList from '../../../components/library/LibraryList';
import { useLibraryList } from '../../../hooks/useLibraryList';
import { SPACING } from '../../../theme/metrics';

/** A list of Settings. `renderRow(record, onPress)` draws a row, which opens `<Editor record onClose />`. */
export default function LibraryScreen({ listName, renderRow, Editor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paddingBottom } = useContentPadding();
  const list = useLibraryList(listName);
  const [editedRecord, setEditedRecord] = useState(null);

  return (
    <Screen
      title={t(`library.${listName}.title`)}
      onBack={() => navigation.goBack()}
    >
      <View style={styles.body}>
        <LibraryList
          listName={listName}
          list={list}
          renderRow={record => renderRow(record, () => setEditedRecord(record))}
          bottomPadding={paddingBottom}
        />
      </View>
      {editedRecord && (
        <Editor record={editedRecord} onClose={() => setEditedRecord(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
