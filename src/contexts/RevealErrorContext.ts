import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls an error that has just appeared into view. Null outside a ScrollContent. */
export const RevealErrorContext = createContext<((errorView: View) => void) | null>(null);
