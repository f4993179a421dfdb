import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

export interface Unsent {
  clientId: string;
  threadId: string;
  body: string;
  /** The server's reason for not taking it. Such a message waits for a tap, and holds up no other. */
  refusal?: string;
}

interface OutboxState {
  /** Oldest first. One leaves when the server confirms it. */
  queue: Unsent[];
  isStalled: boolean;
  /** Goes up to have the oldest message sent again. */
  round: number;
  /** Text typed and not yet sent, by thread. */
  drafts: Record<string, string>;
}

const initialState: OutboxState = {
  queue: [],
  isStalled: false,
  round: 0,
  drafts: {},
};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ threadId: string; text: string }>,
    ) {
      state.drafts[payload.threadId] = payload.text;
    },
    messageQueued: {
      prepare: (threadId: string, body: string) => ({
        payload: { clientId: nanoid(), threadId, body },
      }),
      reducer(state, { payload }: PayloadAction<Unsent>) {
        state.queue.push(payload);
        state.isStalled = false;
        delete state.drafts[payload.threadId];
      },
    },
    messageLeft(state, { payload: clientId }: PayloadAction<string>) {
      state.queue = state.queue.filter(
        (unsent) => unsent.clientId !== clientId,
      );
    },
    refusalChanged(
      state,
      { payload }: PayloadAction<Pick<Unsent, 'clientId' | 'refusal'>>,
    ) {
      const unsent = state.queue.find(
        ({ clientId }) => clientId === payload.clientId,
      );
      if (unsent) unsent.refusal = payload.refusal;
    },
    sendingStalled(state) {
      state.isStalled = true;
    },
    sendingResumed(state) {
      state.isStalled = false;
      state.round++;
    },
  },
});

export const {
  draftChanged,
  messageQueued,
  messageLeft,
  refusalChanged,
  sendingStalled,
  sendingResumed,
} = outboxSlice.actions;
