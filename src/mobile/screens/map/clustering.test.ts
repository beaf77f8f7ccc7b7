import assert from 'node:assert/strict';
import { getBoundsAround } from '@standfast/domain';
import { TEST_TERRITORY } from '../../../../tests/support/phone/replica-records';
import type { AssetPin } from '../../database/assets';
import {
  createClusterIndex,
  type AssetCluster,
  type ClusterIndex,
} from './clustering';

const MAP_WIDTH = 390;
const SCHOOL: AssetPin = {
  id: 'school',
  name: 'School',
  lat: -12.4,
  lng: 130.9,
  rating: 'green',
};
const SHELTER: AssetPin = { ...SCHOOL, id: 'shelter', name: 'Shelter' };
/** About 2.5 km from the other two. */
const CLINIC: AssetPin = {
  id: 'clinic',
  name: 'Clinic',
  lat: -12.41,
  lng: 130.92,
  rating: 'red',
};

function getOnlyCluster(
  index: ClusterIndex,
  bounds = TEST_TERRITORY.bounds,
): AssetCluster {
  const [item, ...otherItems] = index.listVisibleItems(bounds, MAP_WIDTH);
  assert(
    item && 'clusterId' in item && otherItems.length === 0,
    'bounds must contain exactly one cluster',
  );
  return item;
}

describe('listVisibleItems', () => {
  it('counts every rating in a cluster', () => {
    const index = createClusterIndex([SCHOOL, SHELTER, CLINIC]);

    expect(getOnlyCluster(index).counts).toMatchObject({
      red: 1,
      yellow: 0,
      green: 2,
      unassessed: 0,
    });
  });

  it('keeps the counts of a cluster apart from those of its parent', () => {
    const index = createClusterIndex([SCHOOL, SHELTER, CLINIC]);

    expect(
      getOnlyCluster(index, getBoundsAround(SCHOOL, 250)).counts,
    ).toMatchObject({ red: 0, green: 2 });
  });

  it('omits the pins outside the bounds', () => {
    const index = createClusterIndex([SCHOOL, CLINIC]);

    expect(
      index.listVisibleItems(getBoundsAround(CLINIC, 250), MAP_WIDTH),
    ).toEqual([CLINIC]);
  });

  it('keeps pins at one position clustered at the closest zoom', () => {
    const index = createClusterIndex([SCHOOL, SHELTER]);

    const cluster = getOnlyCluster(index, getBoundsAround(SCHOOL, 5));

    expect(index.listClusterPins(cluster)).toEqual([SCHOOL, SHELTER]);
  });
});

describe('findExpansionBounds', () => {
  it('returns a view that shows the pins of the cluster separately', () => {
    const index = createClusterIndex([SCHOOL, CLINIC]);

    const bounds = index.findExpansionBounds(getOnlyCluster(index));

    assert(bounds);
    expect(index.listVisibleItems(bounds, MAP_WIDTH)).toEqual([SCHOOL, CLINIC]);
  });

  it('returns null for pins at one position', () => {
    const index = createClusterIndex([SCHOOL, SHELTER]);

    expect(index.findExpansionBounds(getOnlyCluster(index))).toBeNull();
  });
});
