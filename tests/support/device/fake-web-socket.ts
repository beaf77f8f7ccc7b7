/** A socket with no server: it stays connecting until the test emits an event on it. */
export class FakeWebSocket {
  isClosed = false;
  sentMessages: unknown[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  emitOpen(): void {
    this.onopen?.();
  }

  emitMessage(data: string): void {
    this.onmessage?.({ data });
  }
}
