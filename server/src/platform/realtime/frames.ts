import type { ClientData, ClientEvent } from '@mendshift/contract/realtime';
import type { Caller, Services } from '../services';
import type { Connection } from './hub';

interface FrameCall<Data> {
  data: Data;
  caller: Caller;
  connection: Connection;
}

export interface FrameHandler {
  event: ClientEvent;
  handle: (call: FrameCall<never>, services: Services) => Promise<void>;
}

/** Handles one kind of frame. A socket's frames are handled in order, and a thrown refusal goes back as `refused`. */
export function onFrame<Event extends ClientEvent>(
  event: Event,
  handle: (
    call: FrameCall<ClientData<Event>>,
    services: Services,
  ) => Promise<void>,
): FrameHandler {
  return { event, handle };
}
