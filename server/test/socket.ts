import { once } from 'node:events';
import type {
  ServerEvent,
  ServerFrame,
  ServerFrames,
} from '@mendshift/contract/realtime';
import { WebSocket } from 'ws';

/** A real socket that keeps the frames which nobody has asked for yet. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  readonly ws: WebSocket;
  /** Resolves to the close code. */
  readonly closed: Promise<number>;

  private constructor(serverUrl: string) {
    this.ws = new WebSocket(`${serverUrl}/api/socket`);
    this.ws.on('message', (bytes: Buffer) =>
      this.frames.push(JSON.parse(bytes.toString())),
    );
    this.closed = new Promise((resolve) => this.ws.on('close', resolve));
  }

  /** With a token, it resolves once signed in. */
  static async open(serverUrl: string, token?: string) {
    const socket = new TestSocket(serverUrl);
    await once(socket.ws, 'open');
    if (token) {
      socket.send('auth', { token });
      await socket.next('ready');
    }
    return socket;
  }

  send(event: string, data: unknown) {
    this.ws.send(JSON.stringify({ event, data }));
  }

  /** Removes and returns the oldest such frame, waiting for one if need be. */
  async next<Event extends ServerEvent>(
    event: Event,
    wanted: (data: ServerFrames[Event]) => boolean = () => true,
  ): Promise<ServerFrames[Event]> {
    const signal = AbortSignal.timeout(15_000);
    for (;;) {
      const index = this.frames.findIndex(
        (frame) =>
          frame.event === event && wanted(frame.data as ServerFrames[Event]),
      );
      if (index >= 0)
        return this.frames.splice(index, 1)[0]?.data as ServerFrames[Event];
      await once(this.ws, 'message', { signal }).catch(() => {
        throw new Error(
          `No ${event} frame came. Waiting: ${JSON.stringify(this.frames)}`,
        );
      });
    }
  }
}
