import tzLookup from '@photostructure/tz-lookup';
import { foldWords } from '../catalogue/fold';
import { timeZoneNames } from '../flying/localTime';
import type { Position } from '../flying/model';

const folded = (name: string) => foldWords(name).join(' ');

/** "europe/madrid" and "Madrid" both give Europe/Madrid. Null for no zone, or a city that names several. */
export function parseTypedTimeZone(text: string): string | null {
  const names = timeZoneNames();
  const typed = text.trim().toLowerCase();
  const exact = names.find(name => name.toLowerCase() === typed);
  // Nothing with an offset is guessed at: in Etc/GMT+1 the sign means the opposite of UTC+1.
  if (exact || /\d/.test(typed)) {
    return exact ?? null;
  }
  const words = folded(typed);
  const matches = names.filter(name =>
    [name, name.split('/').at(-1)!].some(part => folded(part) === words),
  );
  return matches.length === 1 ? matches[0]! : null;
}

/**
 * The zone to offer for a position. The lookup is coarse, so a zone already known for a nearby
 * position is kept for as long as the lookup sees no border between the two.
 */
export function likelyTimeZone(
  { lat, lon }: Position,
  known?: Position & { timeZone: string },
): string {
  const zone = tzLookup(lat, lon);
  return known && tzLookup(known.lat, known.lon) === zone ? known.timeZone : zone;
}
