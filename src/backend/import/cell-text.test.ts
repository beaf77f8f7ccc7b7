import { describe, expect, it } from 'vitest';
import { normaliseText } from './cell-text';

describe('normaliseText', () => {
  it('removes terminal colour codes', () => {
    expect(normaliseText('\u001b[32mParap Pool\u001b[0m')).toBe('Parap Pool');
  });

  it('keeps bracketed text that resembles a colour code', () => {
    expect(normaliseText('Parap Pool [50m]')).toBe('Parap Pool [50m]');
  });
});
