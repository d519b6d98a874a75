/** Replaces the global WebSocket. A test plays the server through `openSockets`. */
export class FakeWebSocket {
  static openSockets: FakeWebSocket[] = [];

  readonly send = jest.fn();
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: (() => void) | null;

  constructor(readonly url: string) {
    FakeWebSocket.openSockets.push(this);
    void Promise.resolve().then(() => this.onopen?.());
  }

  receiveEvent(event: object) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  close() {
    FakeWebSocket.openSockets = FakeWebSocket.openSockets.filter((socket) => socket !== this);
    this.onclose?.();
  }
}
