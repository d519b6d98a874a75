import { createContext, type ReactNode } from 'react';

/** An element that every screen draws below the status bar, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);
