import { useContext } from 'react';
import { ConfirmationContext } from '../../contexts/ConfirmationContext';

/**
 * Returns `requestConfirmation({ title, message, listItems, confirmLabel, cancelLabel, isDestructive })`,
 * which resolves to whether the user confirmed. `cancelLabel: null` gives a one-button notice.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
