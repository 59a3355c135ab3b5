type Listener = (payload?: unknown) => void;

/** The part of a Socket.IO client that the app uses. A test plays the server's side. */
class FakeSocket {
  connected = false;
  active = true;
  readonly sentEvents: [name: string, payload: unknown][] = [];
  private readonly listeners = new Map<string, Listener>();

  constructor(
    readonly origin: string | undefined,
    readonly options: object,
  ) {}

  on(name: string, listener: Listener) {
    this.listeners.set(name, listener);
  }

  removeAllListeners() {
    this.listeners.clear();
  }

  emit(name: string, payload: unknown) {
    this.sentEvents.push([name, payload]);
  }

  connect() {
    this.active = true;
  }

  disconnect() {
    this.active = false;
    this.dropConnection();
  }

  acceptConnection() {
    this.connected = true;
    this.receiveEvent('connect');
  }

  dropConnection() {
    this.connected = false;
    this.receiveEvent('disconnect');
  }

  receiveEvent(name: string, payload?: unknown) {
    this.listeners.get(name)?.(payload);
  }
}

let latestSocket: FakeSocket;

export function createFakeSocket(origin: string | undefined, options: object) {
  latestSocket = new FakeSocket(origin, options);
  return latestSocket;
}

export function getLatestSocket() {
  return latestSocket;
}
