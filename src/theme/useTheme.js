import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {dark, light} from './palettes';

const ThemeContext = createContext(light);

export const ThemeProvider = ({children}) => (
  <ThemeContext value={useColorScheme() === 'dark' ? dark : light}>
    {children}
  </ThemeContext>
);

/** The palette that matches the system's light or dark setting. */
export const useTheme = () => useContext(ThemeContext);

/** Makes a `useStyles` hook from a function of the palette. */
export const themedStyles = build => {
  const sheets = new Map();
  const useStyles = () => {
    const colors = useTheme();
    if (!sheets.has(colors)) {
      sheets.set(colors, StyleSheet.create(build(colors)));
    }
    return sheets.get(colors);
  };
  return useStyles;
};
