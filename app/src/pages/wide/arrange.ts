import type { ScreenEntry } from '../../navigation/feature';

export const SIDEBAR_WIDTH = 224;

/** Any narrower, and a list beside a record would be narrower than a small phone. */
const BESIDE_FROM = 1000;

export type Place = ScreenEntry['wide'];

/**
 * Shares a wide window among a stack's screens, given as the place that each asks for.
 * `list` is the index of the one that stays beside the top screen, or -1.
 */
export function arrange(places: readonly Place[], width: number) {
  const room = width - SIDEBAR_WIDTH;
  const under = places.map(Boolean).lastIndexOf(true);
  const beside =
    width >= BESIDE_FROM &&
    under < places.length - 1 &&
    places[under] === 'list';
  const top = beside
    ? Math.min(520, Math.max(400, Math.round(room * 0.38)))
    : room;
  return { list: beside ? under : -1, listWidth: room - top, topWidth: top };
}
