import { createContext } from 'react';

/** The padding that a screen's content needs below the header. */
export const ContentInsetContext = createContext(0);
