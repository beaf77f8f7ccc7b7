import type { ImportField } from '@standfast/domain';

/** What a register calls its rows, as in "Hospital name" or "site_id". */
const ASSET_NOUN =
  '(asset|site|building|facility|structure|property|feature|school|hospital|clinic|shelter|station|plant|tower|bridge)';

const ID_NOUN = '(id|identifier|no|number|code|ref|reference)';

/** A "… name" header with one of these words names something other than the asset. */
const OTHER_NAMED_SUBJECT =
  '(contact|owner|manager|principal|user|first|last|sur|file|street|suburb|locality|town|region|council|lga|state|country|register)';

const COORDINATE_QUALIFIER = String.raw`(${ASSET_NOUN}|gps|start|dd|dec|decimal|deg|degrees|(wgs|gda) ?\d+)`;

/** Patterns for a header in the form that `foldText` returns, in descending order of certainty. */
export const HEADER_PATTERNS: Record<ImportField, RegExp[]> = {
  name: [
    /^(asset ?)?name$/,
    new RegExp(`^${ASSET_NOUN} ?name$`),
    new RegExp(`^(?!.*${OTHER_NAMED_SUBJECT})(.*name|name of .*)$`),
    new RegExp(`^(${ASSET_NOUN}|title)$`),
  ],
  lat: [/^lat(itude)?$/, /latitude|\blat\b/, /^(point ?)?y( ?coord(inate)?)?$/],
  lng: [
    /^(longitude|long|lon|lng)$/,
    /longitude|\b(lon|lng)\b/,
    // "long" needs a known qualifier: "country_long" is not a longitude.
    new RegExp(
      `^(${COORDINATE_QUALIFIER} long|long ${COORDINATE_QUALIFIER})\\b`,
    ),
    /^(point ?)?x( ?coord(inate)?)?$/,
  ],
  externalId: [
    new RegExp(`^(register|external|asset) ?${ID_NOUN}$`),
    /^id$/,
    new RegExp(`^${ASSET_NOUN} ?${ID_NOUN}$`),
    /^(identifier|code|ref|reference)$/,
    /\b(guid|uuid|global ?id)$/,
    /^(object ?id|fid)$/,
  ],
  category: [
    new RegExp(`^(${ASSET_NOUN} ?)?category$`),
    /^((asset|facility|feature) ?)?type$/,
  ],
  criticality: [/^(asset ?)?criticality( ?(level|rating))?$/],
  addressText: [
    /^address( ?text)?$/,
    new RegExp(`^(${ASSET_NOUN}|street|physical|full) ?address$`),
    /^address ?(line ?)?1$/,
  ],
  // Not a bare "code": another register's codes could look like Standfast's.
  code: [/^standfast ?code$/],
  registerName: [/^standfast ?register$/],
};
