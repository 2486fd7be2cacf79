import type { SqlConnection } from "./database";
import type { SqlValue } from "./sqlDatabase";

/** Maps objects to the rows of a table whose column names are the objects' field names. */
export interface Table<Entity> {
  insert(connection: SqlConnection, entity: Entity): Promise<void>;
  /** `clause` follows the table name, and must be a constant with `?` for each parameter. */
  select(connection: SqlConnection, clause: string, parameters: SqlValue[]): Promise<Entity[]>;
  update(
    connection: SqlConnection,
    changes: Partial<Entity>,
    clause: string,
    parameters: SqlValue[],
  ): Promise<void>;
}

/** `jsonFields` are stored as JSON text; every other field must be a SqlValue. */
export function defineTable<Entity extends object>(
  tableName: string,
  jsonFields: readonly (keyof Entity & string)[] = [],
): Table<Entity> {
  function encodeValues(fields: Partial<Entity>): SqlValue[] {
    return Object.entries(fields).map(([field, value]) =>
      value !== null && jsonFields.some((jsonField) => jsonField === field)
        ? JSON.stringify(value)
        : (value as SqlValue),
    );
  }

  function decodeRow(row: Record<string, unknown>): Entity {
    for (const field of jsonFields) {
      if (row[field] !== null) row[field] = JSON.parse(row[field] as string);
    }
    return row as Entity;
  }

  return {
    async insert(connection, entity) {
      const columns = Object.keys(entity);
      const placeholders = columns.map(() => "?");
      await connection.runAsync(
        `INSERT INTO ${tableName} (${columns.join(", ")}) VALUES (${placeholders.join(", ")})`,
        encodeValues(entity),
      );
    },
    async select(connection, clause, parameters) {
      const source = `SELECT * FROM ${tableName} ${clause}`;
      const rows = await connection.getAllAsync<Record<string, unknown>>(source, parameters);
      return rows.map(decodeRow);
    },
    async update(connection, changes, clause, parameters) {
      const assignments = Object.keys(changes).map((column) => `${column} = ?`);
      await connection.runAsync(`UPDATE ${tableName} SET ${assignments.join(", ")} ${clause}`, [
        ...encodeValues(changes),
        ...parameters,
      ]);
    },
  };
}
