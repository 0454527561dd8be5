import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ButtonRow from '../../../../components/buttons/ButtonRow';
import { selectStepDirection } from '../../../../store/slices/draftSlice';

const TOUCH_BLOCK_DURATION_MS = 300;

/**
 * Blocks touches briefly after a step change. Every step has its buttons at the
 * same position, so a double tap would otherwise pass two steps.
 */
export default function StepButtonRow({ children }) {
  const hasStepChanged = useSelector(selectStepDirection) !== null;
  const [isBlocked, setIsBlocked] = useState(hasStepChanged);

  useEffect(() => {
    if (!isBlocked) return undefined;
    const timer = setTimeout(
      () => setIsBlocked(false),
      TOUCH_BLOCK_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isBlocked]);

  return (
    <View style={isBlocked && styles.blocked}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});
