import type { AssetCategory, Criticality } from '@standfast/domain';

export type AssetTemplate = [
  namePattern: string,
  category: AssetCategory,
  criticality: Criticality,
];

export function formatAssetName(
  namePattern: string,
  { localityName, street }: { localityName: string; street: string },
): string {
  return namePattern
    .replace('{locality}', localityName)
    .replace('{street}', street);
}

/** Every locality has one of each. */
export const ESSENTIAL_ASSETS: AssetTemplate[] = [
  ['{locality} Primary School', 'school', 'high'],
  ['{locality} Health Clinic', 'clinic', 'critical'],
  ['{locality} Emergency Shelter', 'shelter', 'critical'],
];

export const COMMUNITY_ASSETS: AssetTemplate[] = [
  ['{locality} Power Station', 'power', 'critical'],
  ['{locality} Water Tank', 'water', 'critical'],
  ['{locality} Bore Pump Station', 'water', 'high'],
  ['{locality} Police Station', 'government', 'high'],
  ['{locality} Council Office', 'government', 'normal'],
  ['{locality} Ranger Base', 'government', 'normal'],
  ['{locality} Access Road', 'road', 'high'],
  ['{locality} Creek Crossing', 'bridge', 'normal'],
  ['{locality} Community Store', 'other', 'high'],
  ['{locality} Arts Centre', 'other', 'normal'],
  ['{locality} Airstrip Terminal', 'other', 'normal'],
];

export const SUBURB_ASSETS: AssetTemplate[] = [
  ['{locality} Preschool', 'school', 'normal'],
  ['{street} Early Learning Centre', 'school', 'normal'],
  ['{street} Childcare Centre', 'school', 'normal'],
  ['{locality} Dental Clinic', 'clinic', 'normal'],
  ['{street} Family Health Centre', 'clinic', 'high'],
  ['{locality} Community Hall', 'shelter', 'high'],
  ['{locality} Substation', 'power', 'critical'],
  ['{street} Switching Station', 'power', 'high'],
  ['{street} Transformer', 'power', 'normal'],
  ['{locality} Water Tower', 'water', 'high'],
  ['{locality} Pump Station', 'water', 'high'],
  ['{street} Booster Station', 'water', 'normal'],
  ['{street} North', 'road', 'normal'],
  ['{street} South', 'road', 'normal'],
  ['{street} Roundabout', 'road', 'normal'],
  ['{street} Culvert', 'bridge', 'normal'],
  ['{street} Footbridge', 'bridge', 'normal'],
  ['{locality} Housing Office', 'government', 'normal'],
  ['{street} Works Depot', 'government', 'normal'],
  ['{locality} Library', 'government', 'normal'],
  ['{locality} Sports Pavilion', 'other', 'normal'],
  ['{locality} Youth Centre', 'other', 'normal'],
  ['{street} Seniors Village', 'other', 'high'],
  ['{locality} Neighbourhood Centre', 'other', 'normal'],
  ['{locality} Oval Clubrooms', 'other', 'normal'],
  ['{street} Public Housing', 'other', 'normal'],
];

export const TOWN_ASSETS: AssetTemplate[] = [
  ['{locality} High School', 'school', 'high'],
  ['{locality} Middle School', 'school', 'high'],
  ['{locality} Trade Training Centre', 'school', 'normal'],
  ['{locality} Hospital', 'clinic', 'critical'],
  ['{locality} Renal Unit', 'clinic', 'critical'],
  ['{locality} Ambulance Station', 'clinic', 'critical'],
  ['{locality} Evacuation Centre', 'shelter', 'critical'],
  ['{locality} Power Station', 'power', 'critical'],
  ['{locality} Water Treatment Plant', 'water', 'critical'],
  ['{locality} Reservoir', 'water', 'high'],
  ['{locality} Airport Road', 'road', 'high'],
  ['{street} Bridge', 'bridge', 'high'],
  ['{locality} Police Station', 'government', 'critical'],
  ['{locality} Fire Station', 'government', 'critical'],
  ['{locality} Courthouse', 'government', 'high'],
  ['{locality} Government Centre', 'government', 'high'],
  ['{locality} Civic Centre', 'government', 'normal'],
  ['{locality} Motor Registry', 'government', 'normal'],
  ['{locality} Bus Interchange', 'other', 'normal'],
  ['{locality} Aquatic Centre', 'other', 'normal'],
  ['{locality} Visitor Centre', 'other', 'normal'],
];
