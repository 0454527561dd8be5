import { useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH_POLICY = 0;

// The default indicator is an untranslated percentage.
const renderNoIndicator = () => null;

export default function PdfView({ uri, onLoad, onPageChange, onError, style }) {
  const callbacksRef = useRef(null);
  useLayoutEffect(() => {
    callbacksRef.current = { onLoad, onPageChange, onError };
  });

  // Android redraws the document on any prop update, so only `uri` causes one.
  const pdfElement = useMemo(
    () => (
      <Pdf
        source={{ uri }}
        fitPolicy={FIT_WIDTH_POLICY}
        renderActivityIndicator={renderNoIndicator}
        onLoadComplete={pageCount => callbacksRef.current.onLoad?.(pageCount)}
        onPageChanged={pageNumber =>
          callbacksRef.current.onPageChange?.(pageNumber)
        }
        onError={error => callbacksRef.current.onError?.(error)}
        style={styles.pdf}
      />
    ),
    [uri],
  );

  return <View style={style}>{pdfElement}</View>;
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
