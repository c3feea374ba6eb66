import type { ViewStyle } from 'react-native';

/** Not `display: none`, which drops the native views, and with them a list's place. */
export const COVERED: ViewStyle = { opacity: 0, pointerEvents: 'none' };

/** A tablet has no keys of its own. */
export function usePaneKeys(_record: string | undefined, _back: () => void) {}
