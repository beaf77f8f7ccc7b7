/** Returns at most `maxLength` UTF-16 code units, and never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…`;
}
