import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';

/** Like `useSelector`, but `selector` does not run while another screen covers this one. */
export function useFocusedSelector(selector) {
  const store = useStore();
  const [value, setValue] = useState(() => selector(store.getState()));

  useFocusEffect(
    useCallback(() => {
      const updateValue = () => setValue(selector(store.getState()));
      updateValue();
      return store.subscribe(updateValue);
    }, [selector, store]),
  );

  return value;
}
