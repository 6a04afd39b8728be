import { createContext, useContext } from 'react';
import { DARK_COLORS, type ThemeColors } from '../constants/colors';

/** Dark until the stored setting is known, so that launch shows no white frame. */
export const ThemeContext = createContext(DARK_COLORS);

export function useColors(): ThemeColors {
  return useContext(ThemeContext);
}
