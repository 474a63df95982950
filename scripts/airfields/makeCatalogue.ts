import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CatalogueSource } from '../../src/utils/catalogue/tables';
import { buildTables } from './buildTables';
import { fromFolder, fromServer, Unavailable, type SourceRows } from './officialFiles';
import { fromSnapshot } from './snapshot';

interface Options {
  /** Holds OurAirports' three files. Without it they are downloaded from `url`. */
  folder?: string;
  url: string;
  output: string;
  report(line: string): void;
}

function holdsOfficialCatalogue(output: string): boolean {
  const file = join(output, 'source.json');
  return existsSync(file) && JSON.parse(readFileSync(file, 'utf8')).kind === 'official';
}

async function readSource({ folder, url, output, report }: Options): Promise<SourceRows> {
  if (folder) {
    return fromFolder(folder);
  }
  try {
    return await fromServer(url, report);
  } catch (error) {
    if (!(error instanceof Unavailable) || holdsOfficialCatalogue(output)) {
      throw error;
    }
    report(`${error.message}.`);
    report(
      'Using the February 2026 snapshot instead (ODbL). It has fewer airfields, names under half of the runways\n' +
        'and marks none as closed. Run `npm run airfields` when online to replace it, and never ship it to a store.',
    );
    return fromSnapshot();
  }
}

/** Replaces what is in `output` only once the whole new catalogue is written. */
export async function makeCatalogue(options: Options): Promise<CatalogueSource> {
  const { rows, kind, date } = await readSource(options);
  options.report('Working out headings and time zones');
  const { search, details, count } = buildTables(rows, new Date());
  const source: CatalogueSource = { kind, date, airfieldCount: count };

  const draft = `${options.output}-draft`;
  mkdirSync(draft, { recursive: true });
  for (const [name, content] of Object.entries({ search, details, source })) {
    writeFileSync(join(draft, `${name}.json`), JSON.stringify(content));
  }
  rmSync(options.output, { recursive: true, force: true });
  renameSync(draft, options.output);
  return source;
}
