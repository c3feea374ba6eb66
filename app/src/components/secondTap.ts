export interface Tap {
  /** Tells one control on the screen from another. */
  control: string;
  /** What it says, where it has a label. */
  label?: string;
  /** In milliseconds. */
  at: number;
  /** In the window, and null for a key or a screen reader. */
  spot: { x: number; y: number } | null;
  /** A choice or a tick box, which brings no other control under the finger. */
  staysPut?: boolean;
  /** Meant to be tapped over and over, such as Next photo. */
  repeats?: boolean;
}

/** Too soon for anyone to have read what the tap before brought up. */
const SECOND_TAP_MS = 700;

/** Less than the distance between the middles of two controls. */
const SAME_SPOT_PT = 40;

const sameSpot = ({ spot: a }: Tap, { spot: b }: Tap) =>
  !!a && !!b && Math.hypot(a.x - b.x, a.y - b.y) <= SAME_SPOT_PT;

/** Whether `tap` only doubles the one before: it comes soon after, on the same control or on whatever has taken its place. */
function doubles(before: Tap, tap: Tap): boolean {
  if (Math.abs(tap.at - before.at) >= SECOND_TAP_MS) {
    return false;
  }
  return tap.control === before.control
    ? !(tap.repeats && before.repeats)
    : !before.staysPut && sameSpot(before, tap);
}

let last: Tap | null = null;

/** Whether to act on a tap. */
export function takeTap(tap: Tap): boolean {
  if (last && doubles(last, tap)) {
    // Hammering at Save never gets through to Close. Back, Back, Back does get somewhere.
    if (!tap.label || tap.label !== last.label) {
      last = { ...last, at: tap.at };
    }
    return false;
  }
  last = tap;
  return true;
}

/** A choice that closes its own sheet has not stayed put after all. */
export function controlGone(control: string): void {
  if (last?.control === control) {
    last = { ...last, staysPut: false };
  }
}

/** For when the user has plainly moved on, as by typing. */
export function forgetTap(): void {
  last = null;
}
