import type { User } from '@mendshift/contract/auth';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { InfoRow } from '@/components/ui/InfoRow';
import { Pane } from '@/components/ui/Pane';
import { Stack } from '@/components/ui/Stack';
import { RejectionBanner } from './RejectionBanner';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

interface SetupPaneProps extends Omit<SubmitButtonProps, 'action'> {
  saved: Pick<User, 'verification' | 'rejectReason'> | undefined;
  /** Greets a new account. */
  intro: string;
  /** What the edits so far would cost, when they need a new review. */
  warning?: string;
  children: ReactNode;
}

export function SetupPane({
  saved,
  intro,
  warning,
  children,
  ...button
}: SetupPaneProps): ReactNode {
  const isRejected = saved?.verification === 'rejected';
  const action = saved && !warning ? 'save' : 'submit';
  return (
    <Pane
      footer={
        <>
          {warning ? (
            <Stack role="status">
              <InfoRow
                icon="alert-triangle"
                color="warning"
                iconColor="warning"
              >
                {warning}
              </InfoRow>
            </Stack>
          ) : null}
          <SubmitButton {...button} action={isRejected ? 'resubmit' : action} />
        </>
      }
    >
      {!saved && <Banner icon="shield" message={intro} />}
      {isRejected && <RejectionBanner reason={saved.rejectReason} />}
      {children}
    </Pane>
  );
}
