// SQLite builds each collection as JSON on its own thread, so JavaScript parses one string instead of
// converting every row. The arguments of these functions are SQL that the app wrote, never user data.
import type { RowSource } from './schema';

/** Returns the SQL of a JSON object with the named `columns`, and `expressions` by property name. */
export function formatJsonObject(columns: string[], expressions: Record<string, string> = {}): string {
  const entries = [...columns.map((column) => [column, column]), ...Object.entries(expressions)];
  return `json_object(${entries.map(([name, expression]) => `'${name}', ${expression}`).join(', ')})`;
}

export function formatJsonBoolean(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}

/** Returns a query for one JSON object with a property for each row of `source`. */
export function formatRecordQuery(source: string, key: string, value: string): string {
  return `SELECT json_group_object(${key}, ${value}) FROM ${source}`;
}

type JsonTexts = Record<string, string | null>;

/** Runs `queries` as one statement, and returns the JSON text of each. A query without a row gives null. */
export async function readJsonTexts(source: RowSource, queries: Record<string, string>): Promise<JsonTexts> {
  const columns = Object.entries(queries).map(([name, query]) => `(${query}) AS ${name}`);
  const [row = {}] = await source.getRows<JsonTexts>(`SELECT ${columns.join(', ')}`);
  return row;
}

export function parseJsonTexts<Result>(texts: JsonTexts): Result {
  return Object.fromEntries(
    Object.entries(texts).map(([name, json]) => [name, JSON.parse(json ?? 'null')]),
  ) as Result;
}

export async function readJson<Result>(
  source: RowSource,
  queries: Record<keyof Result, string>,
): Promise<Result> {
  return parseJsonTexts(await readJsonTexts(source, queries));
}

/** Runs `queries` one at a time, so that a damaged table costs only its own value, which `emptyResult` supplies. */
export async function salvageJson<Result extends object>(
  source: RowSource,
  queries: Record<keyof Result, string>,
  emptyResult: Result,
): Promise<Result> {
  const result = { ...emptyResult };
  for (const [name, query] of Object.entries<string>(queries)) {
    Object.assign(result, await readJson(source, { [name]: query }).catch(() => undefined));
  }
  return result;
}
