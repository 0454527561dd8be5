import { createContext } from 'react';

/** `{ setLayer(id, element), removeLayer(id) }` of the PortalHost. */
export const PortalContext = createContext(null);
