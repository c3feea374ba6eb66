import { createContext } from 'react';

/** How far text follows the phone's text size. iOS would go on to 3.6 times. */
export const MOST_TEXT_SCALE = 2;

export const MostTextScale = createContext(MOST_TEXT_SCALE);

/** For text that does not scroll or sits in a box of fixed size, which at double would leave no room for the rest. */
export const FIXED_TEXT_SCALE = 1.3;
