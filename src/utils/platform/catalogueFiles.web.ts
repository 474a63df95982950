import axios from 'axios';
import type { CatalogueFiles } from './contracts';

const load = async <Table>(url: URL) => (await axios.get<Table>(url.href)).data;

export const catalogueFiles: CatalogueFiles = {
  searchTable: () => load(new URL('../../../assets/catalogue/search.json', import.meta.url)),
  detailTable: () => load(new URL('../../../assets/catalogue/details.json', import.meta.url)),
};
