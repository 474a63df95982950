import { foldWords } from './fold';
import { loadSearchIndex } from './searchIndex';
import { CODE_END, type ListedAirfield } from './tables';

export const SHORTEST_QUERY = 2;
export const LONGEST_QUERY = 120;
/** Of each kind of match. Anyone who gets more types another letter. */
const MOST_MATCHES = 100;

export interface AirfieldMatch {
  /** OurAirports' own. */
  ident: string;
  /** The one that pilots use. */
  code: string;
  name: string;
  country: string;
  runwayCount: number;
}

/** Best first: an exact code, then words that begin as typed, then any that contain it; within each, those with a runway. */
export async function searchAirfields(query: string): Promise<AirfieldMatch[]> {
  const typed = foldWords(query.slice(0, LONGEST_QUERY));
  const joined = typed.join('');
  if (joined.length < SHORTEST_QUERY) {
    return [];
  }
  const { words, listed } = await loadSearchIndex();

  const seen = new Set<number>();
  const unseen = (lines: number[]) =>
    lines
      .filter(line => !seen.has(line) && seen.add(line))
      .map((line): AirfieldMatch => {
        const [ident, name, country, runwayCount, code = ident]: ListedAirfield = JSON.parse(
          listed.at(line),
        );
        return { ident, code, name, country, runwayCount };
      });
  const matching = (before: string, after: string) =>
    words.holdingAll(
      [...new Set(typed)].map(word => before + word + after),
      MOST_MATCHES,
    );

  // "LF 0723" is a code, but "san a" is not SANA.
  const mayBeCode = typed.length === 1 || /\d/.test(joined);
  const byCode = unseen(mayBeCode ? words.holdingAll([` ${joined}${CODE_END}`], MOST_MATCHES) : []);
  // Three letters are likelier a big airport's IATA code than a strip's local one, so size decides there.
  const isTyped = (code: string) =>
    !/^[a-z]{3}$/.test(joined) && foldWords(code).join('') === joined;
  const codeRank = (match: AirfieldMatch) =>
    (isTyped(match.code) ? 0 : 2) + (isTyped(match.ident) ? 0 : 1);

  const codePrefixes =
    mayBeCode && typed.length > 1 ? words.holdingAll([` ${joined}`], MOST_MATCHES) : [];
  // Whole words are fetched apart, or Mora would be crowded out by a hundred longer names.
  const byPrefix = unseen([...matching(' ', ' '), ...matching(' ', ''), ...codePrefixes]);
  const byPart = seen.size < MOST_MATCHES ? unseen(matching('', '')) : [];

  return [
    ...byCode.sort((a, b) => codeRank(a) - codeRank(b)),
    ...byPrefix.sort((a, b) => Math.sign(b.runwayCount) - Math.sign(a.runwayCount)),
    ...byPart,
  ];
}
