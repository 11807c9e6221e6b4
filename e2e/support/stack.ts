import { runServerTool } from '../../dev/scripts/flaskServer';
import type { TemporaryServer } from '../../dev/scripts/temporaryServer';

/** What the global setup started. It reaches the test workers through the environment. */
interface Stack extends TemporaryServer {
  appUrl: string;
}

export function publishStack(stack: Stack): void {
  process.env.E2E_STACK = JSON.stringify(stack);
}

export function getStack(): Stack {
  return JSON.parse(process.env.E2E_STACK!);
}

const QUERY_PROGRAM = `
import json, os, sys, psycopg
from psycopg.rows import dict_row
with psycopg.connect(os.environ["DATABASE_URL"].replace("+psycopg", "", 1), row_factory=dict_row) as connection:
    cursor = connection.execute(sys.argv[1], sys.argv[2:])
    print(json.dumps(cursor.fetchall() if cursor.description else [], default=str))
`;

/** Runs one statement on the test run's PostgreSQL database. Placeholders are `%s`. */
export function queryDatabase<Row>(statement: string, ...parameters: string[]): Row[] {
  const command = ['python', '-c', QUERY_PROGRAM, statement, ...parameters];
  return JSON.parse(runServerTool(command, getStack().serverEnvironment));
}
