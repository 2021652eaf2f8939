import type { AttendanceApi } from '../api';
import { SECOND_MS, type MonotonicClock } from '../time';
import { testConnection, type ConnectionTestResult } from './connection-test';

const PING_INTERVAL_MS = 5 * SECOND_MS;

export type ConnectionStatus = ConnectionTestResult['status'] | 'connecting';

export interface ConnectionState {
  status: ConnectionStatus;
  /** From this server's latest successful ping. */
  capabilities: string[];
}

/** `hasRecovered` is true for the first success after a failure or a change of server. */
export type PingSuccessListener = (hasRecovered: boolean) => void;

/** Holds the configured server's API and pings it, so that its state is known between events. */
export class ConnectionMonitor {
  private api: AttendanceApi | null = null;
  private pingStatus: ConnectionStatus = 'connecting';
  private capabilities: string[] = [];
  private isDeliveryUnauthorized = false;
  private activePing: Promise<void> | null = null;
  private pingTimer?: ReturnType<typeof setTimeout>;
  private readonly successListeners: PingSuccessListener[] = [];

  constructor(
    private readonly clock: MonotonicClock,
    private readonly onState: (state: ConnectionState) => void,
  ) {}

  /** Whether the latest ping succeeded. */
  get isReachable(): boolean {
    return this.pingStatus === 'online';
  }

  getApi(): AttendanceApi {
    if (!this.api) throw new Error('connect() must be called before getApi()');
    return this.api;
  }

  connect(api: AttendanceApi): void {
    this.api = api;
    this.pingStatus = 'connecting';
    this.capabilities = [];
    this.activePing = null;
    this.publishState();
    void this.ping();
  }

  disconnect(): void {
    this.api = null;
    clearTimeout(this.pingTimer);
  }

  addPingSuccessListener(listener: PingSuccessListener): void {
    this.successListeners.push(listener);
  }

  /** Some servers check the camera code on every call except `/ping`. */
  setDeliveryUnauthorized(isUnauthorized: boolean): void {
    if (isUnauthorized === this.isDeliveryUnauthorized) return;
    this.isDeliveryUnauthorized = isUnauthorized;
    this.publishState();
  }

  /** Pings now, or joins the ping in progress. */
  async ping(): Promise<void> {
    const { api } = this;
    if (!api) return;
    this.activePing ??= testConnection(api, this.clock).then(result => {
      if (api === this.api) this.applyPingResult(result);
    });
    await this.activePing;
  }

  private applyPingResult(result: ConnectionTestResult): void {
    const wasReachable = this.isReachable;
    this.activePing = null;
    this.pingStatus = result.status;
    clearTimeout(this.pingTimer);
    this.pingTimer = setTimeout(() => void this.ping(), PING_INTERVAL_MS);
    if (result.status === 'online') {
      this.capabilities = result.capabilities;
      this.isDeliveryUnauthorized &&= wasReachable;
      this.successListeners.forEach(listener => listener(!wasReachable));
    }
    this.publishState();
  }

  private publishState(): void {
    const isUnauthorized = this.isReachable && this.isDeliveryUnauthorized;
    this.onState({
      status: isUnauthorized ? 'unauthorized' : this.pingStatus,
      capabilities: this.capabilities,
    });
  }
}
