import { deleteDatabaseAsync } from 'expo-sqlite';
import { clear, createStore } from 'idb-keyval';
import { clearOldArchives } from '../archive/archiveFolder.web';

export async function eraseStorage(name: string): Promise<void> {
  await deleteDatabaseAsync(name);
  // A journal is kept between commits, and holds pages of the database.
  await deleteDatabaseAsync(`${name}-journal`);
  await clear(createStore(`files ${name}`, 'files'));
  await clearOldArchives(-Infinity);
}
