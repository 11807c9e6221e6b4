import { runServerTool, type ServerEnvironment } from '../../dev/scripts/flaskServer';

/** What the global setup started. It reaches the test workers through the environment. */
export interface Stack {
  appUrl: string;
  apiUrl: string;
  inboxUrl: string;
  serverEnvironment: ServerEnvironment;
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
from dev.database import get_libpq_url
with psycopg.connect(get_libpq_url(os.environ["DATABASE_URL"]), row_factory=dict_row) as connection:
    cursor = connection.execute(sys.argv[1], sys.argv[2:])
    print(json.dumps(cursor.fetchall() if cursor.description else [], default=str))
`;

/** Runs one statement on the test run's PostgreSQL database. Placeholders are `%s`. */
export function queryDatabase<Row>(statement: string, ...parameters: string[]): Row[] {
  const command = ['python', '-c', QUERY_PROGRAM, statement, ...parameters];
  return JSON.parse(runServerTool(command, getStack().serverEnvironment));
}
