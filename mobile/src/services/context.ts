import { createContext, use } from 'react';
import type { PushChannel } from './push';
import type { Socket } from './socket';

export interface Services {
  serverUrl: string;
  socket: Socket;
  /** Null in a build without one: alerts then appear only while the app is open. */
  push: PushChannel | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext');
  return services;
}
