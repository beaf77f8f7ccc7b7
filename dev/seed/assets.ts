import type { Asset } from '@standfast/domain';
import {
  createAsset,
  editAsset,
} from '../../src/backend/services/asset.service';
import { generateAssetRegister } from './asset-register';
import {
  getDependenciesAt,
  getTimestamp,
  type SeedContext,
} from './seed-context';

const ARCHIVED_ASSET_COUNT = 2;

/** Returns the assets that are not archived. */
export async function seedAssets(context: SeedContext): Promise<Asset[]> {
  const { random, coordinator, lastYear } = context;
  const dependencies = getDependenciesAt(
    context,
    getTimestamp(context, `${lastYear}-01-15`, 10),
  );

  const assets: Asset[] = [];
  // In sequence, so that each asset gets the same code in every run.
  for (const input of generateAssetRegister(random)) {
    const { record } = await createAsset(dependencies, coordinator, input);
    assets.push(record);
  }

  const archivedAssets = random.helpers.arrayElements(
    assets.filter(asset => asset.category === 'other'),
    ARCHIVED_ASSET_COUNT,
  );
  for (const { id } of archivedAssets) {
    await editAsset(dependencies, id, { archived: true });
  }
  return assets.filter(asset => !archivedAssets.includes(asset));
}
