/** How a member is told of something that needs them. */
export interface Notifier {
  /** Starts giving this device's member their messages. Returns a function that stops it. */
  register(show: (message: string) => void): () => void;
  notify(memberId: string, message: string): void;
}

/** Raises messages inside the app, so only the member who is signed in here gets any. */
export class InAppNotifier implements Notifier {
  private readonly shows = new Set<(message: string) => void>();

  constructor(private readonly memberId: string) {}

  register(show: (message: string) => void): () => void {
    this.shows.add(show);
    return () => this.shows.delete(show);
  }

  notify(memberId: string, message: string): void {
    if (memberId === this.memberId) {
      this.shows.forEach(show => show(message));
    }
  }
}

/** What to say when the server refuses some work for this reason. */
export const refusalNews = (reason: string | null): string =>
  `Not sent, and kept in the sync queue. ${reason ?? ''}`.trim();
