import { readFileSync } from 'node:fs';

const { SHARED_DIR } = process.env;

/** For tests on real data, which is never committed. */
export const withOutsideData = SHARED_DIR ? test : test.skip;
export const outsideJson = (path: string) =>
  JSON.parse(readFileSync(`${SHARED_DIR}/data/${path}`, 'utf8'));
