import { entryKey, isBag, type Bag } from '../records';
import type { DefectStatus } from './steps';

/** A bare `status` stands for one history entry, and an entry with no `from` follows the one before it. */
export function spellOutHistory(
  payload: Bag,
  changeId: string,
  standing: DefectStatus,
): Bag {
  const { status = standing, history = [] } = payload;
  if (!Array.isArray(history) || !history.every(isBag)) {
    return payload;
  }
  if (history.length === 0) {
    return status === standing
      ? payload
      : { ...payload, history: [{ id: changeId, from: standing, status }] };
  }
  return {
    ...payload,
    history: history.map((entry, index) => ({
      id: entry.id ?? entryKey(entry.at ? entry : [changeId, index]),
      from: history[index - 1]?.status ?? standing,
      ...entry,
    })),
  };
}
