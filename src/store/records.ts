import * as z from 'zod/mini';
import { storage } from '../utils/platform/storage';
import { MIGRATIONS } from './migrations';

const envelope = z.object({ version: z.int().check(z.positive()), data: z.unknown() });
const currentVersion = () => MIGRATIONS.length + 1;

export type Trouble = 'damaged' | 'newer';

export type Reading<Data> =
  | { status: 'whole'; data: Data }
  | { status: 'absent' }
  | { status: 'newer' }
  /** `remains` is whatever could be parsed, for the caller to rescue parts from. */
  | { status: 'damaged'; remains: unknown };

export type WriteResult = 'saved' | 'locked' | 'writeFailed';

/** Keys whose contents must not be overwritten: a newer version's, or damaged ones not yet copied. */
const guarded = new Map<string, Trouble>();

/** Never replaces an earlier, different copy. */
function keepRecoveryCopy(key: string) {
  const text = storage.read(key);
  for (let number = 1; text !== null; number++) {
    const recoveryKey = `recovery/${key}/${number}`;
    const earlier = storage.read(recoveryKey);
    if (earlier === null) {
      storage.write(recoveryKey, text);
    }
    if (earlier === null || earlier === text) {
      break;
    }
  }
  guarded.delete(key);
}

/** Migrates and checks what is stored under a key. Reading changes nothing under it. */
export function readRecord<Data>(key: string, schema: z.ZodMiniType<Data>): Reading<Data> {
  guarded.delete(key);
  let remains: unknown;
  try {
    const text = storage.read(key);
    if (text === null) {
      return { status: 'absent' };
    }
    const { version, data } = envelope.parse(JSON.parse(text));
    if (version > currentVersion()) {
      guarded.set(key, 'newer');
      return { status: 'newer' };
    }
    remains = MIGRATIONS.slice(version - 1).reduce((older, migrate) => migrate(older, key), data);
    return { status: 'whole', data: schema.parse(remains) };
  } catch {
    return { status: 'damaged', remains };
  }
}

/** For what cannot be fetched again: a damaged record is copied to a recovery key. */
export function readPreciousRecord<Data>(key: string, schema: z.ZodMiniType<Data>): Reading<Data> {
  const reading = readRecord(key, schema);
  if (reading.status === 'damaged') {
    try {
      keepRecoveryCopy(key);
    } catch {
      guarded.set(key, 'damaged');
    }
  }
  return reading;
}

export function writeRecord(key: string, data: unknown): WriteResult {
  if (guarded.get(key) === 'newer') {
    return 'locked';
  }
  try {
    if (guarded.has(key)) {
      keepRecoveryCopy(key);
    }
    storage.write(key, JSON.stringify({ version: currentVersion(), data }));
    return 'saved';
  } catch {
    return 'writeFailed';
  }
}

export const troubleOf = ({ status }: Reading<unknown>): Trouble | null =>
  status === 'damaged' || status === 'newer' ? status : null;

/** One field of a damaged record, whatever shape the rest is in. */
export const partOf = (remains: unknown, field: string): unknown => Object(remains)[field];

/** The entries of a damaged list that are still good. */
export const goodEntries = <Entry>(list: unknown, schema: z.ZodMiniType<Entry>): Entry[] =>
  Array.isArray(list) ? list.flatMap(entry => schema.safeParse(entry).data ?? []) : [];
