import type { ListPage } from '@standfast/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../database/tables';

const LIST_PAGE_SIZE = 500;

/** Reads the page of `query` that follows the id `cursor`, in id order. */
export async function readListPage<
  TableName extends keyof Tables,
  Item extends { id: string },
>(
  query: SelectQueryBuilder<Tables, TableName, Item>,
  cursor: string | undefined,
): Promise<ListPage<Item>> {
  const id = sql.ref<string>('id');
  const rows = await (
    cursor === undefined ? query : query.where(id, '>', cursor)
  )
    .orderBy(id)
    .limit(LIST_PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, LIST_PAGE_SIZE);
  const lastItem = rows.length > LIST_PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.id ?? null };
}
