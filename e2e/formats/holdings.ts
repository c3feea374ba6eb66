import { RECORD_TYPES } from '@site-records/domain';

export const KEEPER = 'admin@example.com';

/** Every record that a device shows, by `table/id`. */
export async function shownBy({ records }) {
  const shown = {};
  for (const type of RECORD_TYPES) {
    for (const { seq, ...record } of await records.list(type, {
      withdrawn: 'also',
    })) {
      shown[`${type.table}/${record.id}`] = record;
    }
  }
  return shown;
}

/** Every record that a server sends, by `table/id`. */
export const sentTo = async api =>
  Object.fromEntries(
    (await api.pull()).records.map(({ table, id, data }) => [
      `${table}/${id}`,
      data,
    ]),
  );
