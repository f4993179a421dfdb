import { z } from 'zod';
import { chatClientFrames, type ChatServerFrames } from '../chat/frames';
import type { RefusalBody, Resource } from '../core';
import type { NotificationServerFrames } from '../notifications/frames';

/** What the app sends, as `{event, data}`. The first frame must be `auth`. */
export const clientFrames = {
  auth: z.object({ token: z.string().max(200) }),
  ping: z.object({}),
  ...chatClientFrames,
};
export type ClientEvent = keyof typeof clientFrames;
export type ClientData<Event extends ClientEvent> = z.output<
  (typeof clientFrames)[Event]
>;

/** What the server sends, as `{event, data}`. */
export interface ServerFrames
  extends ChatServerFrames, NotificationServerFrames {
  /** The socket is signed in. Anything may have changed before it, so the app refetches. */
  ready: { now: string };
  pong: { now: string };
  'data.changed': { resources: readonly Resource[] };
  /** A frame was refused. `clientId` is that frame's, if it had one. */
  refused: RefusalBody & { clientId?: string };
}
export type ServerEvent = keyof ServerFrames;
export type ServerFrame = {
  [Event in ServerEvent]: { event: Event; data: ServerFrames[Event] };
}[ServerEvent];

/** The close code for a socket whose session is unknown or has ended. */
export const signedOutCloseCode = 4401;
