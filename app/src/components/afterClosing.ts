const DISMISSAL_MS = 150;

/** Runs an action once a closing sheet has gone. iOS drops a picker or sheet that opens while another is leaving. */
export function afterClosing(action: () => void): void {
  setTimeout(action, DISMISSAL_MS);
}
