import type pg from 'pg';

export type Row = Record<string, unknown>;
export type RowMapper = (values: unknown[]) => Row;

const mappersByColumns = new Map<string, RowMapper>();

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

function createRowMapper(columnNames: readonly string[]): RowMapper {
  const keys = columnNames.map(convertToCamelCase);
  // Copies of a template share one hidden class. Keys added one by one would make each row a hash table.
  const template: Row = Object.fromEntries(keys.map((key) => [key, null]));
  return (values) => {
    const row = { ...template };
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row;
  };
}

/** Turns a row of pg's array mode into an object with camel-case keys. JSON values stay as they are. */
export function getRowMapper(fields: readonly pg.FieldDef[]): RowMapper {
  const columnNames = fields.map((field) => field.name);
  const cacheKey = columnNames.join();
  let mapper = mappersByColumns.get(cacheKey);
  if (!mapper) {
    mapper = createRowMapper(columnNames);
    mappersByColumns.set(cacheKey, mapper);
  }
  return mapper;
}
