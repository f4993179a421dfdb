import type { WebSocket } from '@fastify/websocket';
import { problemsOf, type Language } from '@mendshift/contract/core';
import { clientFrames, signedOutCloseCode } from '@mendshift/contract/realtime';
import { z } from 'zod';
import { invalid, Refusal } from '../http/refusal';
import type { Authenticate, Caller, Services } from '../services';
import type { FrameHandler } from './frames';
import { Connection } from './hub';

const signInWithinMs = 10_000;
const mostFramesWaiting = 200;
const tryAgainCloseCode = 1013;

const envelope = z.object({
  event: z.string(),
  data: z.looseObject({}).default({}),
});
type Frame = z.infer<typeof envelope>;

function readFrame(text: string): Frame | undefined {
  try {
    return envelope.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Signs a socket in by its first frame, then handles the others in order. */
export function converse(
  socket: WebSocket,
  handlers: FrameHandler[],
  services: Services,
  authenticate: Authenticate,
  limitRate: (caller: Caller) => Promise<void>,
): void {
  const signInTimer = setTimeout(
    () => socket.close(tryAgainCloseCode),
    signInWithinMs,
  );
  const time = (): { now: string } => ({
    now: services.clock.now().toISOString(),
  });
  let token = '';
  let language: Language = 'en';
  let connection: Connection | undefined;
  let queue = Promise.resolve();
  let waiting = 0;

  async function identify(): Promise<Caller | undefined> {
    const caller = await authenticate(token, services);
    if (caller) language = caller.language;
    else socket.close(signedOutCloseCode);
    return caller;
  }

  async function signIn(frame: Frame | undefined): Promise<void> {
    if (frame?.event === 'auth')
      token = clientFrames.auth.safeParse(frame.data).data?.token ?? '';
    const caller = await identify();
    if (!caller || socket.readyState !== socket.OPEN) return;
    clearTimeout(signInTimer);
    connection = new Connection(caller.id, caller.sessionId, socket);
    services.hub.add(connection);
    connection.send('ready', time());
  }

  async function receive(frame: Frame | undefined): Promise<void> {
    if (!connection) return signIn(frame);
    if (frame?.event === 'ping') return connection.send('pong', time());
    const handler = handlers.find(({ event }) => event === frame?.event);
    if (!handler) throw new Refusal(400, 'unreadable_request');
    const caller = await identify();
    if (!caller) return;
    await limitRate(caller);
    const { data, error } = clientFrames[handler.event].safeParse(frame?.data);
    if (error) throw invalid(problemsOf(error));
    await handler.handle({ data: data as never, caller, connection }, services);
  }

  function refuse(err: unknown, frame: Frame | undefined): void {
    if (!(err instanceof Refusal)) services.log.error({ err }, 'frame failed');
    if (!connection) return socket.close(tryAgainCloseCode);
    const refusal =
      err instanceof Refusal ? err : new Refusal(500, 'server_error');
    const clientId = frame?.data.clientId;
    connection.send('refused', {
      ...refusal.toBody(language),
      ...(typeof clientId === 'string' && { clientId }),
    });
  }

  socket.on('close', () => clearTimeout(signInTimer));
  socket.on('message', (bytes: Buffer) => {
    if (++waiting > mostFramesWaiting) return socket.close(tryAgainCloseCode);
    const frame = readFrame(bytes.toString());
    queue = queue
      .then(() => receive(frame))
      .catch((err: unknown) => refuse(err, frame))
      .finally(() => waiting--);
  });
}
