import { AxiosError, type AxiosAdapter } from 'axios';

import type { NetworkService } from '../../src/platform/system';
import type { NetworkTransport } from '../../src/platform/transport';
import { ObservableValue } from './ObservableValue';

/** A connectivity switch that also cuts the traffic of `transport`. */
export class FakeNetwork implements NetworkService {
  private readonly connectivity = new ObservableValue(true);
  readonly isOnline = this.connectivity.getValue;
  readonly subscribe = this.connectivity.subscribe;
  readonly transport: NetworkTransport;

  constructor(realTransport: NetworkTransport) {
    this.transport = {
      httpAdapter: wrapHttpAdapter(realTransport.httpAdapter, this),
      SocketTransport: wrapSocketTransport(realTransport.SocketTransport, this),
    };
  }

  setOnline(isOnline: boolean): void {
    this.connectivity.setValue(isOnline);
  }
}

function wrapHttpAdapter(sendRequest: AxiosAdapter, network: NetworkService): AxiosAdapter {
  return async (config) => {
    const assertOnline = () => {
      if (network.isOnline()) return;
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    };
    assertOnline();
    // Going offline during a request loses the response, although the server has acted.
    return sendRequest(config).finally(assertOnline);
  };
}

function wrapSocketTransport(
  RealTransport: NetworkTransport['SocketTransport'],
  network: NetworkService,
): NetworkTransport['SocketTransport'] {
  return class FakeSocketTransport extends RealTransport {
    override doOpen(): this {
      if (!network.isOnline()) {
        // The caller adds its error listener after `open` returns.
        queueMicrotask(() => this.onError('The network is offline', undefined));
        return this;
      }
      const unsubscribe = network.subscribe((isOnline) => {
        if (!isOnline) this.close();
      });
      this.once('close', unsubscribe);
      return super.doOpen();
    }
  };
}
