import type { CatalogueFiles } from './contracts';

export const catalogueFiles: CatalogueFiles = {
  searchTable: async () => require('../../../assets/catalogue/search.json'),
  detailTable: async () => require('../../../assets/catalogue/details.json'),
};
