import { buildTables } from '../../scripts/airfields/buildTables';
import { fromFolder } from '../../scripts/airfields/officialFiles';
import type { CatalogueFiles } from '../../src/utils/platform/contracts';

export const FIXTURE_FOLDER = 'tests/fixtures/ourairports';
const tables = async () => buildTables((await fromFolder(FIXTURE_FOLDER)).rows, new Date());

export const catalogueFiles: CatalogueFiles = {
  searchTable: async () => (await tables()).search,
  detailTable: async () => (await tables()).details,
};
