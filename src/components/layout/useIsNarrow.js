import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 280;

/** True when the window, at the system's text size, is under `minWidth`: by default, what two columns of text need. */
export function useIsNarrow(minWidth = MIN_TWO_COLUMN_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
