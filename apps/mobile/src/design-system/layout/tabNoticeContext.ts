import { createContext, type ReactNode } from 'react';

/** What a `TabScreen` shows beneath its title. The tab navigator provides it. */
export const TabNoticeContext = createContext<ReactNode>(null);
