import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import CardList from '../layout/CardList';
import OptionRow from './OptionRow';

/** An OptionList that fills its parent, and scrolls to the top when `options` changes. */
export default function VirtualizedOptionList({ label, options, ...rowProps }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [options]);

  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      <CardList
        ref={listRef}
        records={options}
        keyExtractor={option => String(option.value)}
        renderRow={option => <OptionRow option={option} {...rowProps} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
