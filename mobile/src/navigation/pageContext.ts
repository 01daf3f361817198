import { createContext } from 'react';

interface Page {
  /** In front. A page behind another neither polls nor takes keys. */
  focused: boolean;
  /** Opened over another page, so it has Back and no tab bar. */
  pushed: boolean;
}

export const PageContext = createContext<Page>({ focused: true, pushed: false });
