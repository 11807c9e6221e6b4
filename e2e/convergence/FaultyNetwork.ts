import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Random } from '../../dev/simulator/random';
import type { Schemas } from '../../src/api/types';

const FAULTS = ['droppedRequest', 'lostResponse', 'serverError', 'expiredToken'] as const;
const FAULT_PROBABILITY = 0.2;

type Fault = (typeof FAULTS)[number];

/** Called when a drive write leaves the phone. Its result is called if the server applies it. */
export type DriveWriteObserver = (
  driveId: string,
  body: Partial<Schemas['DriveUpdate']>,
) => (storedDrive: Schemas['Drive']) => void;

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
}

function createServerError(config: InternalAxiosRequestConfig): AxiosError {
  const data = JSON.stringify({ code: 'service_unavailable', message: 'Injected fault.' });
  const response = { status: 503, statusText: '', headers: {}, config, data };
  return new AxiosError('Status 503', AxiosError.ERR_BAD_RESPONSE, config, {}, response);
}

/** Sits between one phone and the real server, and makes requests fail at random. */
export class FaultyNetwork {
  isFaulty = false;
  readonly faultCounts = Object.fromEntries(FAULTS.map((fault) => [fault, 0]));
  private readonly expiredAuthorizations = new Set<unknown>();
  private readonly requestsInFlight = new Set<Promise<unknown>>();

  constructor(
    private readonly random: Random,
    private readonly sendToServer: AxiosAdapter,
    private readonly observeDriveWrite: DriveWriteObserver,
  ) {}

  readonly adapter: AxiosAdapter = async (config) => {
    const fault = this.drawFault();
    if (fault === 'droppedRequest') throw createNetworkError(config);
    if (fault === 'serverError') throw createServerError(config);

    // The server answers a token that it cannot verify as it answers an expired one.
    const authorization = config.headers.get('Authorization');
    if (fault === 'expiredToken' && authorization) this.expiredAuthorizations.add(authorization);
    if (this.expiredAuthorizations.has(authorization)) {
      config.headers.set('Authorization', 'Bearer expired');
    }

    const request = this.forwardRequest(config);
    this.requestsInFlight.add(request);
    const response = await request.finally(() => this.requestsInFlight.delete(request));
    if (fault === 'lostResponse') throw createNetworkError(config);
    return response;
  };

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled(this.requestsInFlight);
  }

  private drawFault(): Fault | null {
    const index = Math.floor(this.random.drawUniform(0, FAULTS.length / FAULT_PROBABILITY));
    const fault = (this.isFaulty && FAULTS[index]) || null;
    if (fault) this.faultCounts[fault] += 1;
    return fault;
  }

  /** Drops the abort signal: a request that has left the phone reaches the server regardless. */
  private async forwardRequest(config: InternalAxiosRequestConfig) {
    const driveId = config.data && config.url?.match(/^\/v1\/drives\/([^/]+)$/)?.[1];
    const reportResult = driveId && this.observeDriveWrite(driveId, JSON.parse(config.data));
    const response = await this.sendToServer({ ...config, signal: undefined });
    if (reportResult) reportResult(JSON.parse(response.data));
    return response;
  }
}
