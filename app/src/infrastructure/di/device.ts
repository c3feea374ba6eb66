import 'reflect-metadata';
import { derivedId, type MemberActor } from '@site-records/domain';
import {
  container as root,
  instanceCachingFactory,
  type InjectionToken,
} from 'tsyringe';
import { Link } from '../api/link';
import { ServerApi } from '../api/serverApi';
import { LocalDatabase } from '../database/localDatabase';
import { migrateDevice } from '../database/migrate';
import { FileService } from '../files/fileService';
import { FileTransfers } from '../files/fileTransfers';
import type { FileStorage, Platform } from '../platform';
import { LocalRecords } from '../records/localRecords';
import { RecordWriter } from '../records/recordWriter';
import { reindexDevice } from '../records/reindex';
import { InAppNotifier, type Notifier } from '../sync/notifier';
import { SyncEngine } from '../sync/syncEngine';

/** Who is signed in, and where. It is kept in the secret store. */
export interface SignedIn extends Omit<MemberActor, 'projectIds'> {
  serverUrl: string;
  installationId: string;
  token: string;
  email: string;
}

interface Services {
  platform: Platform;
  account: SignedIn;
  db: LocalDatabase;
  storage: FileStorage;
  api: ServerApi;
  link: Link;
  records: LocalRecords;
  writer: RecordWriter;
  transfers: FileTransfers;
  files: FileService;
  notifier: Notifier;
  sync: SyncEngine;
}

/** One signed-in member's services. Use cases take it as their first argument. */
export interface Device extends Readonly<Services> {
  close(): Promise<void>;
}

const tokenOf = <Name extends keyof Services>(name: Name) =>
  name as InjectionToken<Services[Name]>;

export const storageNameOf = ({ installationId, memberId }: SignedIn) =>
  derivedId(installationId, memberId);

/** Its database and files belong to one installation and member. If it fails, nothing is left open. */
export async function openDevice(
  platform: Platform,
  account: SignedIn,
): Promise<Device> {
  const db = new LocalDatabase(
    await platform.openSqlite(storageNameOf(account)),
  );
  try {
    return await deviceOn(db, platform, account);
  } catch (error) {
    await db.close();
    throw error;
  }
}

/** Builds the device's own container. */
async function deviceOn(
  db: LocalDatabase,
  platform: Platform,
  account: SignedIn,
): Promise<Device> {
  await migrateDevice(db);
  await reindexDevice(db);
  const installId = await platform.installId();
  const storage = await platform.openFileStorage(storageNameOf(account));

  const container = root.createChildContainer();
  const get = <Name extends keyof Services>(name: Name) =>
    container.resolve(tokenOf(name));
  const factories: { [Name in keyof Services]: () => Services[Name] } = {
    platform: () => platform,
    account: () => account,
    db: () => db,
    storage: () => storage,
    api: () => new ServerApi(platform, account.serverUrl, account.token),
    link: () => new Link(),
    records: () => new LocalRecords(db.sql),
    writer: () => new RecordWriter(db, account, platform.now),
    transfers: () =>
      new FileTransfers(storage, get('api'), get('link'), platform),
    files: () =>
      new FileService(
        db,
        storage,
        get('api'),
        platform,
        get('transfers'),
        get('link'),
      ),
    notifier: () => new InAppNotifier(account.memberId),
    sync: () =>
      new SyncEngine({
        db,
        storage,
        platform,
        installId,
        actor: account,
        api: get('api'),
        link: get('link'),
        files: get('files'),
        transfers: get('transfers'),
        notifier: get('notifier'),
      }),
  };
  const names = Object.keys(factories) as (keyof Services)[];
  for (const name of names) {
    container.register(name, {
      useFactory: instanceCachingFactory<unknown>(factories[name]),
    });
  }

  return {
    ...(Object.fromEntries(
      names.map(name => [name, get(name)]),
    ) as unknown as Services),
    async close() {
      // Otherwise stopping would wait on a request that hangs.
      get('api').close();
      await get('sync').stop();
      await db.close();
      await container.dispose();
    },
  };
}
