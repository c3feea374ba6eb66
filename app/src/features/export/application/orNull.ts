/** Gives null if the step fails, or as soon as the user cancels. */
export const orNull = <T>(step: Promise<T>, signal: AbortSignal) =>
  new Promise<T | null>(resolve => {
    const giveUp = () => resolve(null);
    signal.addEventListener('abort', giveUp);
    step
      .then(resolve, giveUp)
      .finally(() => signal.removeEventListener('abort', giveUp));
  });
