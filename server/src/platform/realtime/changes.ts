import type { Resource } from '@mendshift/contract/core';
import type { Db } from '../db/connect';
import { emit, type Signal } from './signals';

interface Change {
  userIds: readonly string[];
  resources: readonly Resource[];
  exceptSessionId?: string;
}

export const dataChanged: Signal<Change> = {
  name: 'data_changed',
  receive: ({ userIds, resources, exceptSessionId }, { hub }) => {
    for (const connection of hub.connections(userIds)) {
      if (connection.sessionId !== exceptSessionId)
        connection.send('data.changed', { resources });
    }
  },
};

const idsPerSignal = 150;

/** Has these people's open screens refetch what they show of `resources`. */
export async function announceChange(
  db: Db,
  userIds: readonly string[],
  resources: readonly Resource[],
  exceptSessionId?: string,
): Promise<void> {
  for (let start = 0; start < userIds.length; start += idsPerSignal) {
    await emit(db, dataChanged, {
      userIds: userIds.slice(start, start + idsPerSignal),
      resources,
      exceptSessionId,
    });
  }
}
