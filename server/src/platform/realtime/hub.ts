import type { WebSocket } from '@fastify/websocket';
import type { ServerEvent, ServerFrames } from '@mendshift/contract/realtime';

/** One signed-in socket. */
export class Connection {
  constructor(
    readonly userId: string,
    readonly sessionId: string,
    readonly socket: WebSocket,
  ) {}

  send<Event extends ServerEvent>(
    event: Event,
    data: ServerFrames[Event],
  ): void {
    this.socket.send(JSON.stringify({ event, data }));
  }
}

/** The sockets that this server holds. To reach those of all servers, emit a signal. */
export class SocketHub {
  private readonly byUser = new Map<string, Set<Connection>>();

  add(connection: Connection): void {
    const own = this.byUser.get(connection.userId) ?? new Set();
    this.byUser.set(connection.userId, own.add(connection));
    connection.socket.once('close', () => {
      own.delete(connection);
      if (own.size === 0) this.byUser.delete(connection.userId);
    });
  }

  userIds(): string[] {
    return [...this.byUser.keys()];
  }

  connections(userIds: readonly string[] = this.userIds()): Connection[] {
    return userIds.flatMap((userId) => [...(this.byUser.get(userId) ?? [])]);
  }

  /** Sends to each of a user's devices. */
  send<Event extends ServerEvent>(
    userId: string,
    event: Event,
    data: ServerFrames[Event],
  ): void {
    this.byUser
      .get(userId)
      ?.forEach((connection) => connection.send(event, data));
  }
}
