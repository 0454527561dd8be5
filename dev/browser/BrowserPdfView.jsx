import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../src/theme/metrics';
import { useLoadNotification } from '../useLoadNotification';
import { getPagedDocument } from './browserPdfPrinter';

const PAGE_GAP = SPACING.lg;

/** Shows the document's HTML as pages, scaled to the width of the view. */
export default function BrowserPdfView({ uri, onLoad, onPageChange, style }) {
  const { html, pageWidth, pageHeight, pageCount } = getPagedDocument(uri);
  const [viewWidth, setViewWidth] = useState(0);
  const scale = Math.max(viewWidth - 2 * PAGE_GAP, 0) / pageWidth;
  useLoadNotification({ uri, pageCount, onLoad });

  function handleScroll({ nativeEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const scrollRange = Math.max(
      contentSize.height - layoutMeasurement.height,
      1,
    );
    onPageChange?.(
      1 + Math.round((contentOffset.y / scrollRange) * (pageCount - 1)),
    );
  }

  function renderPage({ index }) {
    return (
      <View style={[styles.page, { height: pageHeight * scale }]}>
        <iframe
          title={`PDF page ${index + 1}`}
          srcDoc={`${html}<style>body { translate: ${-index * pageWidth}px; }</style>`}
          width={pageWidth}
          height={pageHeight}
          style={{ ...FRAME_STYLE, transform: `scale(${scale})` }}
        />
      </View>
    );
  }

  return (
    <FlatList
      key={uri}
      data={Array.from({ length: pageCount }, (_value, index) => index)}
      renderItem={renderPage}
      initialNumToRender={2}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
      onScroll={handleScroll}
      style={style}
      contentContainerStyle={styles.content}
    />
  );
}

const FRAME_STYLE = {
  position: 'absolute',
  border: 0,
  transformOrigin: 'top left',
  pointerEvents: 'none',
};

const styles = StyleSheet.create({
  content: { gap: PAGE_GAP, padding: PAGE_GAP },
  page: {
    overflow: 'hidden',
    backgroundColor: 'white',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.12)',
  },
});
