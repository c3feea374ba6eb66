/** At once: a browser opens its file dialog only during the tap that asked for it. */
export const afterClosing = (action: () => void): void => action();
