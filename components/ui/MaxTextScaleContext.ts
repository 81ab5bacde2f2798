import { createContext } from 'react';

/** The largest multiplier that the system text size may apply to the text in a subtree. */
export const MaxTextScaleContext = createContext(Infinity);
