import type { FeedShift } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';

const steps = [
  { status: 'applied', tone: 'info', icon: 'send' },
  { status: 'shortlisted', tone: 'violet', icon: 'star' },
  { status: 'offered', tone: 'warning', icon: 'gift' },
  { status: 'accepted', tone: 'success', icon: 'check-circle' },
] as const;

/** How far her application for a posting has come, while it is alive. */
export function ProgressTag({
  application,
}: Pick<FeedShift, 'application'>): ReactNode {
  const { t } = useTranslation();
  const step = steps.find(({ status }) => status === application?.status);
  return (
    step && (
      <Tag
        tone={step.tone}
        icon={step.icon}
        label={t(`feed.card.progress.${step.status}`)}
      />
    )
  );
}
