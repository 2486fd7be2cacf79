import { openDatabase } from "@/services/database/database";
import { migrateDatabase, MIGRATIONS } from "@/services/database/migrations";
import { createSqlJsDatabase } from "@dev/sqlJsDatabase";

const INSERT = "INSERT INTO pendingRollbacks VALUES (?, NULL, 0)";
const SELECT = "SELECT repairJobId FROM pendingRollbacks";

/** Returns an open database and a transaction on it that inserts a row and later fails. */
async function beginFailingTransaction() {
  const database = await openDatabase(await createSqlJsDatabase());
  const transaction = database.runTransaction(async (connection) => {
    await connection.runAsync(INSERT, ["uncommitted"]);
    await new Promise(setImmediate);
    await new Promise(setImmediate);
    throw new Error("The transaction failed.");
  });
  const settled = Promise.allSettled([transaction]);
  await new Promise(setImmediate);
  return { database, settled };
}

test("a read does not see another operation's open transaction", async () => {
  const { database } = await beginFailingTransaction();
  expect(await database.getAllAsync(SELECT, [])).toEqual([]);
});

test("a write does not join another operation's open transaction", async () => {
  const { database, settled } = await beginFailingTransaction();
  await Promise.all([database.runAsync(INSERT, ["independent"]), settled]);
  expect(await database.getAllAsync(SELECT, [])).toEqual([{ repairJobId: "independent" }]);
});

test("enforces foreign keys", async () => {
  const database = await openDatabase(await createSqlJsDatabase());
  await expect(
    database.runAsync("INSERT INTO sourceChunks VALUES ('unknown', 0, x'00')", []),
  ).rejects.toMatchObject({ code: "storageFailure", message: expect.stringMatching(/FOREIGN/) });
});

test("refuses a newer database and leaves its bytes untouched", async () => {
  const sqlDatabase = await createSqlJsDatabase();
  await migrateDatabase(sqlDatabase, [...MIGRATIONS, "CREATE TABLE future (id)"]);
  const bytes = Buffer.from(sqlDatabase.exportBytes());
  await expect(openDatabase(sqlDatabase)).rejects.toMatchObject({ code: "newerDatabase" });
  expect(bytes.equals(sqlDatabase.exportBytes())).toBe(true);
});

test("applies only the missing migrations", async () => {
  const sqlDatabase = await createSqlJsDatabase();
  const migrations = ["CREATE TABLE items (id)", "INSERT INTO items VALUES (1)"];
  await migrateDatabase(sqlDatabase, migrations.slice(0, 1));
  await migrateDatabase(sqlDatabase, migrations);
  await migrateDatabase(sqlDatabase, migrations);
  expect(await sqlDatabase.getAllAsync("SELECT id FROM items", [])).toEqual([{ id: 1 }]);
});

test("rolls a failed migration back whole", async () => {
  const sqlDatabase = await createSqlJsDatabase();
  await expect(migrateDatabase(sqlDatabase, ["CREATE TABLE items (id); bad"])).rejects.toThrow();
  expect(await sqlDatabase.getAllAsync("SELECT name FROM sqlite_schema", [])).toEqual([]);
});
