import type { Airfield, Flight, Limits } from '../utils/flying/model';
import { MOST } from '../utils/settings/capacity';
import { saveLimits } from './pilot';
import { goodEntries, partOf, readPreciousRecord, troubleOf } from './records';
import { flightSchema, logbookSchema, type Logbook } from './schemas';
import { persist, store, withEntry } from './state';

const KEY = 'logbook';

export function readLogbook(): Logbook {
  const reading = readPreciousRecord(KEY, logbookSchema);
  const logbook =
    reading.status === 'whole'
      ? reading.data
      : {
          flights: goodEntries(partOf(partOf(reading, 'remains'), 'flights'), flightSchema),
          suggestionsAnswered: false,
        };
  store.setState({ logbook, logbookTrouble: troubleOf(reading) });
  return logbook;
}

export const loadLogbook = () => store.getState().logbook ?? readLogbook();

function saveLogbook(change: Partial<Logbook>): boolean {
  const logbook = { ...loadLogbook(), ...change };
  const saved = persist(KEY, logbook);
  if (saved) {
    store.setState({ logbook });
  }
  return saved;
}

const saveFlights = (flights: Flight[]) => saveLogbook({ flights, suggestionsAnswered: false });

const descending = (a: string, b: string) => (a < b ? 1 : a > b ? -1 : 0);
const newestFirst = (a: Flight, b: Flight) =>
  descending(a.date, b.date) || descending(a.takeoff, b.takeoff);

export function saveFlight(flight: Flight): boolean {
  const flights = withEntry(loadLogbook().flights, flight, MOST.flights);
  return flights !== null && saveFlights(flights.sort(newestFirst));
}

export const deleteFlight = (id: string) =>
  saveFlights(loadLogbook().flights.filter(flight => flight.id !== id));

/** Flights carry their airfield's name, so that they keep it when the airfield is deleted. */
export function renameInLogbook({ id, name }: Airfield) {
  const { flights } = loadLogbook();
  if (flights.some(flight => flight.airfieldId === id)) {
    saveLogbook({
      flights: flights.map(flight =>
        flight.airfieldId === id ? { ...flight, airfieldName: name } : flight,
      ),
    });
  }
}

export const dismissSuggestions = () => saveLogbook({ suggestionsAnswered: true });

export const acceptSuggestions = (limits: Limits) => saveLimits(limits) && dismissSuggestions();

export function acknowledgeLogbookDamage() {
  if (saveLogbook({})) {
    store.setState({ logbookTrouble: null });
  }
}
