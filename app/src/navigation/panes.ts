import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { Dimensions, Platform, useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** Android's own line between a phone and a tablet. */
const TABLET_FROM = 600;

function isTabletOrBrowser(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS === 'ios'
    ? Platform.isPad
    : Platform.OS === 'web' || Math.min(width, height) >= TABLET_FROM;
}

/** Settled at the start, since a change would mount every screen again. A phone on its side stays a phone. */
export const CAN_BE_WIDE = isTabletOrBrowser();

/** Whether the window has room for a sidebar and dialogs. */
export const useWide = () =>
  useWindowDimensions().width >= WIDE_FROM && CAN_BE_WIDE;

/** Where a screen stands in a wide window. */
export interface Pane {
  width?: number;
  /** For a list: the record that is open beside it. */
  record?: { key: string; params?: object; close(): void };
  /** For the record that a list opened: Back closes the pane. */
  closes?: boolean;
}

export const PaneContext = createContext<Pane>({});

export const usePane = () => useContext(PaneContext);

/** The room that this screen has. */
export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return usePane().width ?? width;
}

/** Whether this screen is in front, or stands beside the one that is. */
export function useIsShown(): boolean {
  const beside = !!usePane().record;
  return useIsFocused() || beside;
}
