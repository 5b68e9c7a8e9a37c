import type { CreateTableBuilder, SchemaModule } from 'kysely';

// The types that SQLite and PostgreSQL read back alike. Instants and money are `big`.
const COLUMN_TYPES = {
  text: 'text',
  int: 'integer',
  big: 'bigint',
  real: 'double precision',
  bit: 'smallint',
} as const;
type ColumnType = keyof typeof COLUMN_TYPES;

interface CompanyTablePlan {
  /** A type ending in `?` may be null. */
  columns: Record<string, ColumnType | `${ColumnType}?`>;
  /** `id` unless given. */
  key?: string[];
  /** Column name to the table whose `id` it holds. */
  references?: Record<string, string>;
  indexes?: string[][];
  unique?: string[][];
}

/** Creates a table whose key, references and indexes all start with `companyId`. */
export async function createCompanyTable(
  schema: SchemaModule,
  name: string,
  { columns, key = ['id'], references = {}, indexes = [], unique = [] }: CompanyTablePlan,
): Promise<void> {
  let table: CreateTableBuilder<string, string> = schema
    .createTable(name)
    .addColumn('companyId', 'text', column =>
      name === 'companies'
        ? column.notNull()
        : column.notNull().references('companies.companyId').onDelete('cascade'),
    );
  for (const [column, type] of Object.entries(columns)) {
    const sqlType = COLUMN_TYPES[type.replace('?', '') as ColumnType];
    table = table.addColumn(column, sqlType, c => (type.endsWith('?') ? c : c.notNull()));
  }
  for (const [column, target] of Object.entries(references)) {
    table = table.addForeignKeyConstraint(
      `${name}_${column}_fk`,
      ['companyId', column],
      target,
      ['companyId', 'id'],
      reference => reference.onDelete('cascade'),
    );
  }
  await table.addPrimaryKeyConstraint(`${name}_pk`, ['companyId', ...key]).execute();

  for (const indexed of [...indexes, ...unique]) {
    const index = schema
      .createIndex([name, ...indexed].join('_'))
      .on(name)
      .columns(['companyId', ...indexed]);
    await (unique.includes(indexed) ? index.unique() : index).execute();
  }
}
