import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';

/**
 * A CamelCasePlugin that maps the column names once per result instead of once per
 * row. It leaves the keys inside JSON values unchanged.
 */
export class ColumnNamePlugin extends CamelCasePlugin {
  override transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map(name => ({
      name,
      key: this.camelCase(name),
    }));
    // Copies of one object share its shape; adding many keys one by one makes a slower hash table.
    const emptyRow: UnknownRow = Object.fromEntries(
      columns.map(({ key }) => [key, null]),
    );

    const rows = result.rows.map(row => {
      const mappedRow = { ...emptyRow };
      for (const { name, key } of columns) {
        mappedRow[key] = row[name];
      }
      return mappedRow;
    });
    return Promise.resolve({ ...result, rows });
  }
}
