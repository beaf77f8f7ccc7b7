import { parseLocalities, type Locality } from '../data/localities';
import localitiesCsv from '../data/localities.csv?raw';

export const LOCALITIES: readonly Locality[] = parseLocalities(localitiesCsv);
