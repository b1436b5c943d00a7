type Listener = (argument?: unknown) => void;

const openSockets = new Set<FakeSocket>();

/** The part of a socket.io-client socket that the app uses. */
export class FakeSocket {
  connected = false;
  active = false;
  private readonly listeners = new Map<string, Listener[]>();

  constructor(
    readonly url: string,
    readonly options: {path: string; auth: unknown},
  ) {
    this.connect();
  }

  on(event: string, listener: Listener): this {
    this.listeners.set(event, [...(this.listeners.get(event) ?? []), listener]);
    return this;
  }

  connect(): this {
    this.connected = this.active = true;
    openSockets.add(this);
    this.receive('connect');
    return this;
  }

  /** `reason` is "transport close" for a lost connection. */
  disconnect(reason = 'io client disconnect'): this {
    const wasConnected = this.connected;
    this.connected = false;
    this.active = reason === 'transport close';
    openSockets.delete(this);
    if (wasConnected) {
      this.receive('disconnect', reason);
    }
    return this;
  }

  receive(event: string, argument?: unknown): void {
    this.listeners.get(event)?.forEach(listener => listener(argument));
  }
}

export function getOpenSockets(): FakeSocket[] {
  return [...openSockets];
}

/** Sends a live update to the app, as the server does after a commit. */
export function emitLiveUpdate(
  event:
    'building' | 'contribution' | 'stop_list' | 'organization' | 'membership',
  id: string,
): void {
  openSockets.forEach(socket => socket.receive(event, {id}));
}
