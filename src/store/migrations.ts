/** Turns the data under a key from one format into the next. */
export type Migration = (data: unknown, key: string) => unknown;

/** The entry at index N turns format N + 1 into format N + 2, so adding one is what raises the version. */
export const MIGRATIONS: Migration[] = [];
