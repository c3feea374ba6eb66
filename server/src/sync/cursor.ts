/** Which records a device was being sent: all of its projects', or those shared with it one by one. */
export type View = 'all' | 'shared';

/** Older records that are still to be sent, newest first. */
export interface Backfill {
  /** Those with a lower seq than this. */
  below: number;
  /** Those of the projects that were gained after this seq; with 0, all. */
  gainedAfter: number;
}

/** How far a device has got. Every number is a value of its company's counter. */
export interface Cursor {
  epoch: string;
  view: View;
  /** Every change up to here has been sent. */
  position: number;
  /** Changes of access up to here have been dealt with. Never below `position`. */
  accessAt: number;
  backfill?: Backfill;
}

const NUMBERS = /^\d{1,10}$/;

/**
 * Reads `EPOCH.VIEW.POSITION[.BELOW[.GAINED_AFTER[.ACCESS_AT]]]`. Undefined if it is no cursor.
 * Release 0.1.0 gave subcontractors their id as the view, and a count of their own as the position, so those start again.
 */
export function parseCursor(text: string): Cursor | undefined {
  const [epoch = '', view, ...places] = text.split('.');
  if (places.length === 0 || !places.every(place => NUMBERS.test(place))) {
    return undefined;
  }
  if (view !== 'all' && view !== 'shared') {
    return { epoch, view: 'shared', position: 0, accessAt: 0 };
  }
  const [position = 0, below, gainedAfter = 0, accessAt = 0] =
    places.map(Number);
  return {
    epoch,
    view,
    position,
    accessAt: Math.max(accessAt, position),
    backfill: below ? { below, gainedAfter } : undefined,
  };
}

export function cursorText(cursor: Cursor): string {
  const { epoch, view, position, accessAt, backfill } = cursor;
  const rest =
    backfill || accessAt > position
      ? [backfill?.below ?? 0, backfill?.gainedAfter ?? 0, accessAt]
      : [];
  return [epoch, view, position, ...rest].join('.');
}
