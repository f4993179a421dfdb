import type { Timesheet } from '@mendshift/contract/timesheets';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { stateLooks } from '../helpers/looks';

/** The three steps of a timesheet, with the present one marked. Without `sheet`, that is the draft. */
export function ProgressCard({
  sheet,
  children,
}: {
  sheet?: Timesheet;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const status = sheet?.status ?? 'draft';
  const steps = [
    'draft',
    'submitted',
    status === 'rejected' ? status : 'approved',
  ] as const;
  const since = sheet?.decidedAt ?? sheet?.submittedAt;
  return (
    <Card>
      <Row
        accessible
        role="img"
        aria-label={t(`timesheets.states.${status}`)}
        gap="xs"
      >
        {steps.map((step, index) => (
          <Fragment key={step}>
            {index > 0 && (
              <Stack grow>
                <Divider />
              </Stack>
            )}
            <Tag
              {...(step === status && stateLooks[step])}
              label={t(`timesheets.statuses.${step}`)}
            />
          </Fragment>
        ))}
      </Row>
      <Text color="quiet">
        {t(`timesheets.progress.${status}`, {
          when: since && format.moment(since),
        })}
      </Text>
      {children}
    </Card>
  );
}
