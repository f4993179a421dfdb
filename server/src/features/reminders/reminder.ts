import { sql, type RawBuilder } from 'kysely';
import type { EventDefinition } from '#features/notifications/define-event';

export const hour = 60;
export const day = 24 * hour;

/** For each field of an event's data, the SQL that gives it. */
export type DataColumns<Data> = Record<keyof Data, string>;

/** One kind of reminder: a deadline in the data as it stands, and how long before it someone is told. The strings are SQL. */
interface Definition<Data> {
  event: EventDefinition<Data>;
  /** Minutes before the deadline, or after it if negative: a list, or a select of them. */
  leads: number[] | RawBuilder<unknown>;
  /** `from … where …` for what is not yet settled. It may read `lead.minutes`, and the deadlines sought as `sought.after` and `sought.through`. */
  pending: RawBuilder<unknown>;
  /** The alias of the row that it is about. Whatever settles that row retracts the reminder by its id. */
  subject: string;
  deadline: string;
  recipient: string;
  /** A reminder that was already due at this time is skipped. */
  since?: string;
  data: DataColumns<NoInfer<Data>>;
}

export type Reminder = Omit<Definition<never>, 'data'> & {
  data: RawBuilder<unknown>;
};

export function defineReminder<Data>({
  data,
  ...definition
}: Definition<Data>): Reminder {
  const pairs = Object.entries<string>(data).map(
    ([field, column]) => `'${field}', ${column}`,
  );
  return {
    ...definition,
    data: sql.raw(`jsonb_build_object(${pairs.join(', ')})`),
  };
}
