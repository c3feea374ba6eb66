import { mkdirSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The phone that the fake native modules share. A test sets what the person does, and reads what the system was given. */
export const hardware = {
  home: '',
  keychain: new Map<string, string>(),
  cameraAllowed: true,
  /** What the camera sees, and the pickers offer, by path. */
  photo: '',
  document: '',
  /** What the signature pad gives. */
  signature: '',
  /** The system's zone. Its offset has changed since 2000. */
  timeZone: 'Pacific/Norfolk',
  /** The digits, as YYYY-MM-DD or HH:mm, that the date picker opened at, and those that the person chooses. */
  pickerShowed: '',
  picks: '',
  /** Whether the screen is being kept on. */
  awake: false,
  timesWoken: 0,
  /** The room on the disk, which downloads and slices use up. */
  freeSpace: 0,
  /** How many more bytes of files pass before each of the coming cuts. */
  cutsAfter: [] as number[],
  /** The bytes of files that have passed, either way. */
  bytesCarried: 0,
  /** Statements that the disk fails. */
  failingSql: null as RegExp | null,
  /** The most handles on a database that were open at once. */
  mostConnections: 0,
  /** The most bytes of a file that JavaScript has been handed at once. */
  largestRead: 0,
  /** Whether the person backs out of a picker. */
  cancels: false,
  /** Holds a QR code in front of the open scanner. */
  showQrCode: (_text: string): void => {},
  shared: [] as string[],
  connectionListeners: new Set<() => void>(),
};

/** A fresh install. The space in the path catches a URI that is used as a path, or the reverse. */
export function installAfresh(): void {
  hardware.home = mkdtempSync(join(tmpdir(), 'site records phone '));
  ['Documents', 'Caches'].forEach(name => mkdirSync(join(hardware.home, name)));
  hardware.keychain.clear();
  hardware.cameraAllowed = true;
  hardware.cancels = false;
  hardware.largestRead = 0;
  hardware.freeSpace = 2 ** 32;
  hardware.cutsAfter = [];
  hardware.bytesCarried = 0;
  hardware.shared = [];
  hardware.failingSql = null;
  hardware.mostConnections = 0;
}

let made = 0;

export const newCachePath = (name: string) =>
  join(hardware.home, 'Caches', `${++made}-${name}`);
