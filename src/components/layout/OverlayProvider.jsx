import { ConfirmationContext } from '../../contexts/ConfirmationContext';
import ConfirmationDialog from '../feedback/ConfirmationDialog';
import ToastHost from '../feedback/ToastHost';
import { useConfirmationState } from '../feedback/useConfirmationState';
import PortalHost from './PortalHost';

/** Hosts sheets, dialogs and toasts. Their content renders here, so app-wide providers go above it. */
export default function OverlayProvider({ children }) {
  const { dialogProps, requestConfirmation, resolveConfirmation } =
    useConfirmationState();
  return (
    <ConfirmationContext value={requestConfirmation}>
      <PortalHost>
        {children}
        {dialogProps && (
          <ConfirmationDialog
            {...dialogProps}
            onResolve={resolveConfirmation}
          />
        )}
      </PortalHost>
      <ToastHost />
    </ConfirmationContext>
  );
}
