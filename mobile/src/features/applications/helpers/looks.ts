import type {
  ApplicationStatus,
  BookedDay,
  Standing,
} from '@mendshift/contract/applications';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';

interface Look {
  tone: Tone;
  icon: IconName;
}

const statusLooks: Record<ApplicationStatus, Look> = {
  applied: { tone: 'info', icon: 'send' },
  shortlisted: { tone: 'violet', icon: 'star' },
  offered: { tone: 'warning', icon: 'gift' },
  accepted: { tone: 'success', icon: 'check' },
  declined: { tone: 'neutral', icon: 'x' },
  rejected: { tone: 'neutral', icon: 'archive' },
  withdrawn: { tone: 'neutral', icon: 'corner-up-left' },
  cancelled: { tone: 'danger', icon: 'x-circle' },
};

export function standingLook({ status, closedReason }: Standing): Look {
  return closedReason === 'offer_expired'
    ? { tone: 'danger', icon: 'clock' }
    : statusLooks[status];
}

export const dayLooks = {
  upcoming: statusLooks.accepted,
  unconfirmed: { tone: 'info', icon: 'bell' },
  confirmed: { tone: 'success', icon: 'check-circle' },
  late: { tone: 'warning', icon: 'clock' },
  under_way: { tone: 'success', icon: 'activity' },
  worked: { tone: 'neutral', icon: 'check' },
  no_show: { tone: 'danger', icon: 'user-x' },
  cancelled: statusLooks.cancelled,
} satisfies Record<string, Look>;

/** The one thing most worth saying about a booked day. */
export function dayState({
  phase,
  answer,
  awaitsAnswer,
}: BookedDay): keyof typeof dayLooks {
  if (phase === 'under_way' && answer === 'late') return 'late';
  if (phase !== 'upcoming') return phase;
  return answer ?? (awaitsAnswer ? 'unconfirmed' : 'upcoming');
}
