import type { Job } from '#platform/jobs/job';
import type { Services } from '#platform/services';
import { claimDue, type Claim, type Claimed } from './claim';
import { pack, type Parcel } from './parcels';
import { afterFailure, settle, type Outcome } from './settle';
import { senderName } from './wake-senders';

export type Result = 'sent' | 'try_again' | 'failed' | 'no_device';

/** What differs between email and push. */
export interface Carrier<Address> extends Claim<Address> {
  /** A parcel with no result was not tried, and goes back to its place in the queue. */
  send: (
    parcels: Parcel<Address>[],
    services: Services,
  ) => Promise<Map<Parcel<Address>, Result>>;
}

function toOutcome(
  delivery: Claimed,
  result: Result | undefined,
  inSummary: boolean,
  now: Date,
): Outcome {
  if (!result) return { delivery, status: 'queued', dueAt: delivery.wasDueAt };
  if (result === 'try_again') return afterFailure(delivery, now);
  return {
    delivery,
    status: result === 'sent' && inSummary ? 'sent_in_summary' : result,
  };
}

async function sendBatch<Address>(
  carrier: Carrier<Address>,
  services: Services,
): Promise<boolean> {
  const claimed = await claimDue(carrier, services);
  if (claimed.length === 0) return false;
  const { parcels, unsent } = pack(claimed, services);
  const results = await carrier.send(parcels, services);
  const now = services.clock.now();
  const tried = parcels.flatMap((parcel) =>
    parcel.deliveries.map((delivery) =>
      toOutcome(
        delivery,
        results.get(parcel),
        parcel.deliveries.length > 1,
        now,
      ),
    ),
  );
  await settle(carrier.channel, [...unsent, ...tried], services);
  return true;
}

/** A channel has two senders, so that one keeps it busy while the other is at the database. */
export function sendersFor<Address>(carrier: Carrier<Address>): Job[] {
  return Array.from({ length: 2 }, () => ({
    name: senderName(carrier.channel),
    run: (services) => sendBatch(carrier, services),
  }));
}
