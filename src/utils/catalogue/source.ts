import source from '../../../assets/catalogue/source.json';
import type { CatalogueSource } from './tables';

export const catalogueSource = source as CatalogueSource;
