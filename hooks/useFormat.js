import { createContext, use } from 'react';

export const FormatContext = createContext(null);

/** Returns the functions of utils/format.js for the user's language and the organization's currency. */
export function useFormat() {
  return use(FormatContext);
}
