import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ErrorState from '../../../components/feedback/ErrorState';
import LoadingState from '../../../components/feedback/LoadingState';
import ScrollBody from '../../../components/layout/ScrollBody';
import { useServices } from '../../../contexts/ServicesContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';

/**
 * Unmounting the native view mid-render can crash Android, so a stale `uri`
 * stays mounted under an opaque overlay until its replacement has loaded.
 */
export default function PdfPages({
  uri,
  isStale,
  hasExportFailed,
  onPageChange,
  onRetry,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useServices();
  const [loadedUri, setLoadedUri] = useState(null);
  const [failedUri, setFailedUri] = useState(null);
  const hasViewFailed = !isStale && failedUri === uri;
  const isCovered = isStale || hasViewFailed || loadedUri !== uri;

  function renderOverlay() {
    if (!hasExportFailed && !hasViewFailed) {
      return <LoadingState message={t('preview.loading')} />;
    }
    const failureKey = hasExportFailed ? 'export' : 'view';
    return (
      <ScrollBody>
        <ErrorState
          title={t(`preview.failures.${failureKey}.title`)}
          message={t(`preview.failures.${failureKey}.message`)}
          onRetry={onRetry}
        />
      </ScrollBody>
    );
  }

  return (
    <View style={styles.layer}>
      {Boolean(uri) && (
        <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
          <PdfView
            uri={uri}
            onLoad={() => setLoadedUri(uri)}
            onError={() => setFailedUri(uri)}
            onPageChange={onPageChange}
            style={styles.layer}
          />
        </View>
      )}
      {isCovered && (
        <View style={[styles.layer, StyleSheet.absoluteFill]}>
          {renderOverlay()}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { flex: 1, backgroundColor: colors.surfaceVariant },
}));
