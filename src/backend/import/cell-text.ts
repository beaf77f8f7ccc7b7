import { stripVTControlCharacters } from 'node:util';

/** Composes accents, and reduces each run of white space or control characters to one space. */
export function normaliseText(text: string): string {
  return stripVTControlCharacters(text)
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns lower-case words, for comparisons that ignore letter case, spacing and punctuation. */
export function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();
}
