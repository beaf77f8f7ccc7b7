const DECIMAL_DEGREES = /^[+-]?\d+(\.\d+)?(E[+-]?\d+)?$/;

/** Degrees with a sign or a hemisphere letter, and optional minutes and seconds: `12°22'58.8"S`. */
const ANNOTATED_DEGREES =
  /^(?<prefix>[-+NSEW])? ?(?<degrees>\d+(\.\d+)?) ?(° ?((?<minutes>[0-5]?\d(\.\d+)?) ?' ?((?<seconds>[0-5]?\d(\.\d+)?) ?("|''))?)?)? ?(?<suffix>[NSEW])?$/;

function normaliseSymbols(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace('”', '"')
    .replaceAll(',', '.')
    .toUpperCase()
    .trim();
}

/** Returns decimal degrees, or null when `text` is not a coordinate. A comma is a decimal mark. */
export function parseCoordinate(text: string): number | null {
  const normalisedText = normaliseSymbols(text);
  if (DECIMAL_DEGREES.test(normalisedText)) {
    return Number(normalisedText);
  }
  const parts = ANNOTATED_DEGREES.exec(normalisedText)?.groups;
  if (!parts) {
    return null;
  }
  const { prefix = '', degrees, minutes = 0, seconds = 0, suffix = '' } = parts;
  const magnitude =
    Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[-SW]/.test(prefix + suffix) ? -magnitude : magnitude;
}
