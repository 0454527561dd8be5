import { useEffect, useEffectEvent } from 'react';

/** Calls `onLoad(pageCount)` once for each `uri`, as the native PDF view does. */
export function useLoadNotification({ uri, pageCount, onLoad }) {
  const notifyLoad = useEffectEvent(() => onLoad?.(pageCount));
  useEffect(() => {
    notifyLoad();
  }, [uri]);
}
