import { createContext } from 'react';

/** The OverlayProvider's `requestConfirmation` function. */
export const ConfirmationContext = createContext(null);
