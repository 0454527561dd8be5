import { useContext } from 'react';
import { ConfirmationContext } from '../../contexts/ConfirmationContext';

/**
 * Returns `requestConfirmation({ title, message, listItems, confirmLabel, cancelLabel, preferredAction, isDestructive })`,
 * which resolves to whether the user confirmed. `cancelLabel: null` gives a one-button notice.
 * `preferredAction`, a `{ label, onPress }`, becomes the main button and counts as a cancellation.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
