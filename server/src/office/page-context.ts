import { createContext, useContext } from 'react';
import type { OpenCounts } from '../review/open-counts';
import type { Flash } from './flash';

/** What every page knows about its request. */
export interface PageState extends Flash {
  url: string;
  timeZone: string;
  csrfToken: string;
  user?: { email: string; openCounts: OpenCounts };
}

export const PageContext = createContext<PageState | null>(null);

export function usePage(): PageState {
  const state = useContext(PageContext);
  if (!state) throw new Error('usePage requires a PageContext provider');
  return state;
}
