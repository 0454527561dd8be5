import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT = 450;

/** True when a header, a footer and the keyboard would leave no room for a field at the system's text size. */
export function useIsShort() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_HEIGHT;
}
