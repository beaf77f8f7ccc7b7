import { describe, expect, it } from 'vitest';
import { detectColumnMapping, resolveColumnMapping } from './column-mapping';

describe('detectColumnMapping', () => {
  it.each([
    ['NAME', 'name'],
    ['Hospital name', 'name'],
    ['facilityName', 'name'],
    ['Name of depot', 'name'],
    ['Lat', 'lat'],
    ['Y', 'lat'],
    ['Latitude (GDA2020)', 'lat'],
    ['Long.', 'lng'],
    ['GPS_LONG', 'lng'],
    ['x_coordinate', 'lng'],
    ['site_id', 'externalId'],
    ['Asset No.', 'externalId'],
    ['Code', 'externalId'],
    ['Asset type', 'category'],
    ['Street address', 'addressText'],
    ['addressText', 'addressText'],
  ])('maps "%s" to %s', (header, field) => {
    expect(detectColumnMapping([header])).toHaveProperty(field, header);
  });

  it.each([
    'country_long',
    'Contact name',
    'Email address',
    'Region ID',
    'Latest rating',
  ])('does not map "%s"', header => {
    expect(Object.values(detectColumnMapping([header]))).not.toContain(header);
  });

  it('prefers Latitude and Longitude to X and Y', () => {
    expect(
      detectColumnMapping(['X', 'Y', 'Latitude', 'Longitude']),
    ).toMatchObject({ lat: 'Latitude', lng: 'Longitude' });
  });
});

describe('resolveColumnMapping', () => {
  const headers = ['ID', 'Name', 'Label', 'Lat', 'Lng'];

  it('matches a requested header in any letter case', () => {
    expect(resolveColumnMapping(headers, { name: 'LABEL' }).name).toBe('Label');
  });

  it('ignores the column of a field that is mapped to null', () => {
    const mapping = resolveColumnMapping(headers, { externalId: null });

    expect(mapping.externalId).toBeNull();
  });

  it('does not detect a column that another field was mapped to', () => {
    expect(resolveColumnMapping(headers, { name: 'ID' }).externalId).toBeNull();
  });
});
