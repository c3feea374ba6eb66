/** A phone has no address bar, so it always opens on the first tab. */
export function forgetAddress(): void {}
