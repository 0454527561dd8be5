import { createContext } from 'react';

/** The height in points of the enclosing Screen's footer, or 0 without one. */
export const FooterHeightContext = createContext(0);
