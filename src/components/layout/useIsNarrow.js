import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 280;

/** True when the window, at the system's text size, has no room for two columns of text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
