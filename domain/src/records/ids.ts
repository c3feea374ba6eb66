import { strToU8 } from 'fflate';
import { NIL, v4, v5, v7, validate } from 'uuid';
import { canonicalJson } from './json';

export const newId = (): string => v4();

/** An id that sorts after earlier ones, so that new rows lie side by side in an index. It can be half guessed: never use it as a secret. */
export const nextId = (): string => v7();

/** The id that every device gives to "the same" record: UUID v5 of `name` in `namespace`. */
export const derivedId = (namespace: string, name: string): string =>
  // uuid's own encoder throws on half a surrogate pair.
  v5(strToU8(name), namespace);

/** An id for a list's entry that came without one: the same entry, sent again, gets the same. */
export const entryKey = (entry: unknown): string =>
  v5(canonicalJson(entry), NIL);

export const isId = (value: string): boolean =>
  validate(value) && value === value.toLowerCase();

const TYPEABLE = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** A random code for people to type, so without I, O, 0 and 1. */
export function randomCode(length: number): string {
  // The first byte of a v4 UUID is wholly random, and 32 divides 256.
  const letter = () => TYPEABLE.charAt(parseInt(v4().slice(0, 2), 16) % 32);
  return Array.from({ length }, letter).join('');
}
