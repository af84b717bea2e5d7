import { createContext } from 'react';

/** The focused screen's StickyFooter reports its height, so that toasts stay above it. */
export const FooterHeightContext = createContext<((height: number) => void) | null>(null);
