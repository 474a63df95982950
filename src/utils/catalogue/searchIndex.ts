import { catalogueFiles } from '../platform/catalogueFiles';
import { Lines } from './lines';

let index: { words: Lines; listed: Lines } | undefined;

/** Read on first use and then kept. */
export async function loadSearchIndex() {
  if (!index) {
    const { words, listed } = await catalogueFiles.searchTable();
    index ??= { words: new Lines(words), listed: new Lines(listed) };
  }
  return index;
}
