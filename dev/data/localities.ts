import { positionSchema, type Position } from '@standfast/domain';
import Papa from 'papaparse';
import { z } from 'zod';

/** The centre of Malak. The seed leaves an unassessed asset within 100 m of it. */
export const DEFAULT_PHONE_POSITION: Position = {
  lat: -12.39288,
  lng: 130.90395,
};

const localitySchema = positionSchema.extend({
  name: z.string(),
  kind: z.enum(['town or community', 'Darwin suburb', 'Palmerston suburb']),
});
export type Locality = z.infer<typeof localitySchema>;

/** `csvText` is the content of localities.csv. */
export function parseLocalities(csvText: string): Locality[] {
  const { data: rows } = Papa.parse(csvText, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return z.array(localitySchema).parse(rows);
}
