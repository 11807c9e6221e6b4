import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { HttpMethod } from '../../src/api/operationTypes';
import type { OperationId } from './handlerTypes';

interface OpenApiOperation {
  operationId: OperationId;
  parameters?: { name: string; schema: { type?: string } }[];
  responses: Record<string, unknown>;
  security?: unknown[];
}

export interface Route {
  operationId: OperationId;
  method: HttpMethod;
  /** In the syntax of Express. */
  pattern: string;
  isPublic: boolean;
  successStatus: number;
  integerParameterNames: string[];
}

const OPENAPI_PATH = join(__dirname, '../../server/openapi.json');

/** Reads the routes from the real server's OpenAPI file, so that the two cannot differ. */
export function readRoutes(): Route[] {
  const { paths }: { paths: Record<string, Record<HttpMethod, OpenApiOperation>> } = JSON.parse(
    readFileSync(OPENAPI_PATH, 'utf8'),
  );
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      operationId: operation.operationId,
      method: method as HttpMethod,
      pattern: path.replace(/\{(\w+)\}/g, ':$1'),
      isPublic: !operation.security,
      successStatus: Number(Object.keys(operation.responses).find((key) => key.startsWith('2'))),
      integerParameterNames: (operation.parameters ?? [])
        .filter(({ schema }) => schema.type === 'integer')
        .map(({ name }) => name),
    })),
  );
}
