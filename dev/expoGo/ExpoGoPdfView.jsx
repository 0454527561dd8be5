import { View } from 'react-native';
import Button from '../../src/components/buttons/Button';
import EmptyState from '../../src/components/feedback/EmptyState';
import { useLoadNotification } from '../useLoadNotification';
import { expoGoPdfPrinter, getPageCount } from './expoGoPdfPrinter';

export default function ExpoGoPdfView({ uri, onLoad, style }) {
  useLoadNotification({ uri, pageCount: getPageCount(uri), onLoad });
  return (
    <View style={style}>
      <EmptyState
        title="Your PDF is ready"
        message="Expo Go has no PDF viewer, so it opens in the print preview."
      >
        <Button
          label="Open PDF"
          variant="secondary"
          onPress={() => expoGoPdfPrinter.printPdf(uri)}
        />
      </EmptyState>
    </View>
  );
}
