import { createContext } from 'react';

/** Set while the user is choosing a message to report. */
export const ReportMessageContext = createContext<
  ((messageId: string, body: string) => void) | null
>(null);
