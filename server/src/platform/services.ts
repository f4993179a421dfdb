import type { Language, Role } from '@mendshift/contract/core';
import type { Registry } from 'prom-client';
import type { Clock } from './clock';
import type { Db } from './db/connect';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { SocketHub } from './realtime/hub';
import type { Settings } from './settings';

/** What one server hands to every route, job and socket handler. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Db;
  mail: Mailer;
  hub: SocketHub;
  metrics: Registry;
}

export interface Caller {
  id: string;
  role: Role;
  language: Language;
  timeZone: string;
  sessionId: string;
  /** Null until a facility account has been set up, and for the other roles. */
  facilityId: string | null;
}

export type Authenticate = (
  token: string,
  services: Services,
) => Promise<Caller | undefined>;
