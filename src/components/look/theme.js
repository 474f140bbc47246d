import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

const light = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  ink: '#1D1B26',
  muted: '#625E70',
  line: '#E4E0E8',
  accent: '#4F3CC9',
  right: '#177A4B',
  wrong: '#C2332B',
  warm: '#B4570B',
  /** Text on accent, right or wrong. */
  onFill: '#FFFFFF',
  whiteKey: '#FFFFFF',
  blackKey: '#2A2735',
  keyEdge: '#C9C4D2',
  litKey: '#4F3CC9',
  restingKey: '#D6CFFB',
  scrim: '#14131A99',
};

/** @typedef {typeof light} Colors */
/** @typedef {keyof Colors} Tone */

/** @type {Colors} */
const dark = {
  background: '#14131A',
  surface: '#211F2B',
  ink: '#F3F1F8',
  muted: '#A9A5B8',
  line: '#343142',
  accent: '#A99BFF',
  right: '#5FD39A',
  wrong: '#FF8A80',
  warm: '#F5B266',
  onFill: '#14131A',
  whiteKey: '#E9E6F1',
  blackKey: '#14131A',
  keyEdge: '#211F2B',
  litKey: '#8B78FF',
  restingKey: '#C3BAF5',
  scrim: '#000000B3',
};

export const GUTTER = 16;
export const GAP = 8;
export const RADIUS = 16;
export const MIN_TARGET = 48;
export const MAX_COLUMN_WIDTH = 520;

const IsDark = createContext(false);

/**
 * Follows the system's light or dark setting once, and not in every piece of text.
 * @param {{children: import('react').ReactNode}} props
 */
export const Theme = ({ children }) => (
  <IsDark value={useColorScheme() === 'dark'}>{children}</IsDark>
);

export const useIsDark = () => useContext(IsDark);

export const useColors = () => (useIsDark() ? dark : light);

/**
 * Makes a hook that gives a style sheet for the system's light or dark setting.
 * @template {StyleSheet.NamedStyles<Styles>} Styles
 * @param {(colors: Colors) => Styles & StyleSheet.NamedStyles<any>} build
 */
export function themedStyles(build) {
  const lightSheet = StyleSheet.create(build(light));
  const darkSheet = StyleSheet.create(build(dark));
  return function useStyles() {
    return useIsDark() ? darkSheet : lightSheet;
  };
}
