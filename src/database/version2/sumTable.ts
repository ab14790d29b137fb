/** Maps each column of the sum table to a SQL expression over `row`, a row of the source table. */
type ColumnExpressions = (row: string) => Record<string, string>;

interface SumTableDefinition {
  tableName: string;
  sourceTableName: string;
  /** The source columns that `getCondition`, `getKeys` and `getSums` read. */
  sourceColumnNames: readonly string[];
  /** Selects the source rows that are summed. */
  getCondition(row: string): string;
  /** Text that is never null, in the order of the primary key. */
  getKeys: ColumnExpressions;
  /** Integers that are never null. */
  getSums: ColumnExpressions;
}

/**
 * Returns the statements that create a table of sums, fill it from the existing source rows and add
 * the triggers that are its only writers. Its `row_count` is the number of summed source rows, and
 * a key without source rows has no row.
 */
export function defineSumTable(definition: SumTableDefinition): string[] {
  const { tableName, sourceTableName, sourceColumnNames, getCondition, getKeys } = definition;
  const getSums: ColumnExpressions = row => ({ ...definition.getSums(row), row_count: '1' });
  const keyNames = Object.keys(getKeys('new'));
  const sumNames = Object.keys(getSums('new'));

  const buildAddition = (row: string, fromClause = '') => `INSERT INTO ${tableName}
    SELECT ${Object.values(getKeys(row))}, ${Object.values(getSums(row))} ${fromClause}
    WHERE ${getCondition(row)}
    ON CONFLICT DO UPDATE SET ${sumNames.map(name => `${name} = ${name} + excluded.${name}`)}`;

  const isOldKey = `(${keyNames}) = (${Object.values(getKeys('old'))})`;
  const subtractOldRow = `UPDATE ${tableName}
    SET ${Object.entries(getSums('old')).map(([name, value]) => `${name} = ${name} - (${value})`)}
    WHERE ${isOldKey} AND ${getCondition('old')};
    DELETE FROM ${tableName} WHERE ${isOldKey} AND row_count = 0`;

  return [
    `CREATE TABLE ${tableName} (
      ${keyNames.map(name => `${name} TEXT NOT NULL`)},
      ${sumNames.map(name => `${name} INTEGER NOT NULL`)},
      PRIMARY KEY (${keyNames})
    ) STRICT, WITHOUT ROWID`,
    buildAddition('source', `FROM ${sourceTableName} AS source`),
    `CREATE TRIGGER ${tableName}_after_insert AFTER INSERT ON ${sourceTableName}
      BEGIN ${buildAddition('new')}; END`,
    `CREATE TRIGGER ${tableName}_after_update
      AFTER UPDATE OF ${sourceColumnNames} ON ${sourceTableName}
      WHEN ${sourceColumnNames.map(name => `new.${name} IS NOT old.${name}`).join(' OR ')}
      BEGIN ${subtractOldRow}; ${buildAddition('new')}; END`,
    `CREATE TRIGGER ${tableName}_after_delete AFTER DELETE ON ${sourceTableName}
      BEGIN ${subtractOldRow}; END`,
  ];
}
