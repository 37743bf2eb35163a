import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from 'axios';
import noop from 'lodash/noop';

import type { RealtimeConnection, RealtimeEvent, RealtimeOptions } from '@/types/sync';

import type { Random } from './random';
import type { SimulationLog } from './SimulationLog';
import { nodeTransport } from '../server/nodeTransport';

const REQUEST_FAULT_PROBABILITY = 0.06;
const EVENT_DELAY_PROBABILITY = 0.2;

/** One device's transport. It drops and repeats requests, drops responses and reorders events. */
export class FaultyNetwork {
  isOnline = true;
  hasFaults = false;
  /** An offline request fails only when the period ends, which saves a failed sync per edit. */
  private readonly stalledRequests: (() => void)[] = [];
  private earlierPush: InternalAxiosRequestConfig | null = null;

  constructor(
    readonly apiUrl: string,
    private readonly random: Random,
    private readonly log: SimulationLog,
  ) {}

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.stalledRequests.splice(0).forEach((failRequest) => failRequest());
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const buildNetworkError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!this.isOnline) {
      await new Promise<void>((resolve) => this.stalledRequests.push(resolve));
      throw buildNetworkError();
    }
    if (this.drawFault('dropped requests')) {
      throw buildNetworkError();
    }
    if (config.url === '/changes') {
      this.repeatPushes(config);
    }
    const response = await this.sendRequest(config);
    if (this.drawFault('dropped responses')) {
      throw buildNetworkError();
    }
    return response;
  };

  readonly connectRealtime = (options: RealtimeOptions): RealtimeConnection => {
    const delayedEvents: RealtimeEvent[] = [];
    const deliverEvent = (event: RealtimeEvent): void => {
      if (
        event.event === 'record:changed' &&
        this.drawFault('reordered events', EVENT_DELAY_PROBABILITY)
      ) {
        delayedEvents.push(event);
        return;
      }
      options.onEvent(event);
      if (this.random.drawBoolean(0.02)) {
        delayedEvents.splice(0).reverse().forEach(options.onEvent);
      }
    };
    return nodeTransport.connectRealtime({
      ...options,
      onEvent: (event) => this.isOnline && deliverEvent(event),
    });
  };

  /** A concurrent copy races with its original. A late copy follows the device's newer edits. */
  private repeatPushes(config: InternalAxiosRequestConfig): void {
    for (const repeatedPush of [config, this.earlierPush]) {
      if (repeatedPush && this.drawFault('repeated requests')) {
        this.sendRequest({ ...repeatedPush, signal: undefined }).catch(noop);
      }
    }
    if (this.random.drawBoolean(0.3)) {
      this.earlierPush = config;
    }
  }

  private async sendRequest(config: InternalAxiosRequestConfig) {
    try {
      return await nodeTransport.httpAdapter(config);
    } catch (error) {
      if (isAxiosError(error) && error.response?.status === 500) {
        this.log.errors.push(`url=${config.url} answered status=500`);
      }
      throw error;
    }
  }

  private drawFault(faultName: string, probability = REQUEST_FAULT_PROBABILITY): boolean {
    const isFault = this.hasFaults && this.random.drawBoolean(probability);
    if (isFault) {
      this.log.countFault(faultName);
    }
    return isFault;
  }
}
