import type { CameraTime, PhotoSource } from '@site-records/domain';
import type { StartArchive } from './archive/archiveWriter';

export type SqlValue = string | number | null;

export interface SqliteDriver {
  /** Runs one statement, and returns its rows as arrays. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface FileDigest {
  size: number;
  sha256: string;
}

/** Follows a transfer, and can stop it. */
export interface TransferWatch {
  signal: AbortSignal;
  onBytes(soFar: number): void;
}

/** Durable storage for files, by name. Names are relative, because an update can move the app's folder. */
export interface FileStorage {
  /** Takes in the file at a `file:`, `blob:` or `data:` URI. A phone moves it, so it must be a temporary one. Once kept, it outlasts a power cut. */
  keep(name: string, sourceUri: string): Promise<FileDigest>;
  /** A URI that this platform can show or share; null if the file is not held. */
  uriOf(name: string): Promise<string | null>;
  /** Null if the file is not held. */
  sizeOf(name: string): Promise<number | null>;
  /** PATCHes the file's bytes from `start` up to `end`, and returns the reply's status. */
  upload(
    name: string,
    url: string,
    piece: { start: number; end: number },
    watch: TransferWatch,
  ): Promise<number>;
  /** How much of an unfinished download is here. */
  downloadedSize(name: string): Promise<number>;
  /** Adds the bytes from `start` on, and returns the reply's status. What came before a cut is kept; an error's page is not. */
  download(
    name: string,
    url: string,
    start: number,
    watch: TransferWatch,
  ): Promise<number>;
  /** Keeps the download as the file if it has this hash, and otherwise drops it. Says whether it kept it. */
  finishDownload(name: string, sha256: string): Promise<boolean>;
  /** In bytes. */
  freeSpace(): Promise<number>;
  /** Removes the file and any unfinished download of it, if they are there. */
  remove(name: string): Promise<void>;
  /** Asks the system never to clear this app's storage, and says whether it agreed. */
  persist(): Promise<boolean>;
}

export interface SecretStore {
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  erase(name: string): Promise<void>;
}

export interface PhotoPicker {
  /** URIs of what the user chose; none if they cancelled. */
  pick(source: PhotoSource, most: number): Promise<string[]>;
  /** Where a picked picture really came from and, if that is known, when it says that it was taken. */
  originOf(
    uri: string,
    asked: PhotoSource,
  ): Promise<CameraTime & { source: PhotoSource }>;
  /** Re-encodes a picture as an upright JPEG, at most 2,048 px on its long edge. */
  prepare(uri: string): Promise<string>;
}

export interface PickedDocument {
  /** One that the storage can keep. */
  uri: string;
  name: string;
  size: number;
}

export interface DocumentPicker {
  /** Null if the user cancelled. */
  pick(kind: 'pdf' | 'any'): Promise<PickedDocument | null>;
  /** Up to `most` of the document's bytes. */
  read(
    document: PickedDocument,
    most: number,
    start?: number,
  ): Promise<Uint8Array>;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mediaType: string;
}

/** Everything that differs between a phone, a browser and plain Node. */
export interface Platform {
  openSqlite(name: string): Promise<SqliteDriver>;
  openFileStorage(name: string): Promise<FileStorage>;
  /** Erases the closed database and the files of this name. Only where strangers may use the device, as in a browser. */
  eraseStorage?(name: string): Promise<void>;
  secrets: SecretStore;
  photos: PhotoPicker;
  documents: DocumentPicker;
  share(file: SharedFile, ...more: SharedFile[]): Promise<void>;
  /** Opens the share sheet or, where there is none, copies the text. */
  shareText(text: string): Promise<'offered' | 'copied'>;
  startArchive: StartArchive;
  /** Calls back whenever a sync is newly worth trying. Returns a function that stops it. */
  watchConnection(onChange: () => void): () => void;
  /** Whether someone is looking at the app. */
  isInFront(): boolean;
  /** Keeps the screen on until `work` ends, since auto-lock stops the app. Calls may overlap. */
  whileAwake<T>(work: () => Promise<T>): Promise<T>;
  /** Tells this install from any copy of it. It is kept where no backup reaches, and may change between launches. */
  installId(): Promise<string>;
  /** For the audit trail, such as "Pixel 8, Android 15, app 1.0". */
  deviceLabel(): string;
  /** The server's address, where the platform fixes it. */
  serverUrl: string | null;
  fetch(url: string, init: RequestInit): Promise<Response>;
  now(): Date;
}
