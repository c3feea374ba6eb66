import { expo } from '../../../app.json';

/** The system that the user agent names first, such as "Linux; Android 15". */
const system = () => /\(([^)]{1,100})\)/.exec(navigator.userAgent)?.[1];

export const deviceLabel = (): string =>
  `Browser (${system() ?? 'unknown system'}), app ${expo.version}`;

export const fixedServerUrl: string | null = window.location.origin;

/** A copy of a browser's profile holds all of its storage, so only the server can tell the two apart. */
export const installId = async () => 'browser';
