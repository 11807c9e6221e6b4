import { createContext } from 'react';

/** The height that is covered at the bottom of a map. The provider's logo must stay above it. */
export const AttributionInsetContext = createContext(0);
