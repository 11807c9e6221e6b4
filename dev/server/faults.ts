import type { ErrorCode } from '../../src/api/types';
import type { OperationId } from './handlerTypes';

/** `dropRequest` closes the connection before the handler runs, `loseResponse` after it. */
type Failure =
  | { status: number; code: ErrorCode; fields?: Record<string, string> }
  | 'dropRequest'
  | 'loseResponse';

export interface ReceivedRequest {
  operationId: OperationId;
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body: unknown;
}

interface FailureOptions {
  /** How many requests fail. The default is all of them. */
  count?: number;
  matches?(request: ReceivedRequest): boolean;
}

interface FailureRule extends FailureOptions {
  operationId: OperationId;
  failure: Failure;
  count: number;
}

export class FaultInjector {
  private readonly rules = new Set<FailureRule>();
  private readonly holds = new Map<OperationId, Promise<void>>();

  /** Returns the function that ends the failure. */
  failRequests = (
    operationId: OperationId,
    failure: Failure,
    { count = Infinity, matches }: FailureOptions = {},
  ): (() => void) => {
    const rule = { operationId, failure, count, matches };
    this.rules.add(rule);
    return () => void this.rules.delete(rule);
  };

  /** Delays the operation's handler until the returned function is called. */
  holdRequests = (operationId: OperationId): (() => void) => {
    let resolveHold: () => void;
    this.holds.set(operationId, new Promise((resolve) => (resolveHold = resolve)));
    return () => {
      this.holds.delete(operationId);
      resolveHold();
    };
  };

  /** Waits for any hold, then resolves to the failure that applies to `request`. */
  async interceptRequest(request: ReceivedRequest): Promise<Failure | null> {
    await this.holds.get(request.operationId);
    const rule = [...this.rules].find(
      ({ operationId, count, matches }) =>
        operationId === request.operationId && count > 0 && (matches?.(request) ?? true),
    );
    if (!rule) return null;
    rule.count -= 1;
    return rule.failure;
  }
}
