import { createContext, useContext } from 'react';

export const FormatterContext = createContext(null);

/** Returns the `createFormatter` result for the app's language, region and date format. */
export function useFormatter() {
  return useContext(FormatterContext);
}
