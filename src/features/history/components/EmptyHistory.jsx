import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/buttons/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import ScrollBody from '../../../components/layout/ScrollBody';
import Footnote from '../../../components/text/Footnote';

export default function EmptyHistory({ onCreate, onShowTemplates, onRestore }) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      >
        <Button
          icon={Plus}
          label={t('history.empty.create')}
          onPress={onCreate}
        />
        <Button
          variant="text"
          label={t('history.empty.template')}
          onPress={onShowTemplates}
        />
      </EmptyState>
      <View style={styles.footer}>
        <Button
          variant="text"
          color="onSurfaceVariant"
          label={t('history.empty.restore')}
          onPress={onRestore}
        />
        <Footnote icon={Lock}>{t('history.empty.privacy')}</Footnote>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center' },
});
