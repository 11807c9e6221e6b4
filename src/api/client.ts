import type {
  HttpMethod,
  PathsWithMethod,
  RequestBody,
  RequestParameters,
  ResponseBody,
} from './operationTypes';
import type { RequestSender } from './requestSender';
import type { paths } from './schema.generated';

interface TransferOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type RequestOptions<Operation> = TransferOptions &
  RequestParameters<Operation> &
  (RequestBody<Operation> extends undefined ? unknown : { body: RequestBody<Operation> });

/** The options are optional when the operation has no required parameter or body. */
type RequestArguments<Operation> =
  object extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

type RequestMethod<Method extends HttpMethod> = <Path extends PathsWithMethod<Method>>(
  path: Path,
  ...options: RequestArguments<paths[Path][Method]>
) => Promise<ResponseBody<paths[Path][Method]>>;

/** One method per HTTP verb, typed by the OpenAPI file. */
export type HttpClient = { [Method in HttpMethod]: RequestMethod<Method> };

/** The client of a signed-in account. */
export interface ApiClient extends HttpClient {
  /** For transfers that are not JSON. */
  sendRequest: RequestSender;
  getAccessToken(): Promise<string>;
  /** Concurrent calls share one request. Resolves to the new token. */
  refreshAccessToken(): Promise<string>;
}

interface UntypedOptions extends TransferOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function fillPathTemplate(template: string, values: Record<string, string> = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(values[name]));
}

export function createHttpClient(sendRequest: RequestSender): HttpClient {
  function createMethod<Method extends HttpMethod>(method: Method): RequestMethod<Method> {
    return (template, ...[options]) => {
      const { path, query, body, signal, timeoutMs } = (options ?? {}) as UntypedOptions;
      const url = fillPathTemplate(template, path);
      return sendRequest({ method, url, params: query, data: body, signal, timeout: timeoutMs });
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}
