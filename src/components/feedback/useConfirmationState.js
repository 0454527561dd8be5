import { useCallback, useRef, useState } from 'react';

/** Holds the one pending confirmation. A new request cancels it, so a double tap acts once. */
export function useConfirmationState() {
  const [dialogProps, setDialogProps] = useState(null);
  const resolveRef = useRef(null);

  const requestConfirmation = useCallback(options => {
    resolveRef.current?.(false);
    setDialogProps(options);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function resolveConfirmation(isConfirmed) {
    setDialogProps(null);
    resolveRef.current(isConfirmed);
  }

  return { dialogProps, requestConfirmation, resolveConfirmation };
}
