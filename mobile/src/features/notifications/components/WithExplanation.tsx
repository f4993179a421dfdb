import type { Notification } from '@mendshift/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Pane } from '@/components/ui/Pane';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Split } from '@/components/ui/Split';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/theme';
import { WhyThisAlert } from './WhyThisAlert';

interface WithExplanationProps {
  alert: Notification | undefined;
  onClose: () => void;
  children: ReactNode;
}

/** Answers "Why did I get this?" beside the inbox in a wide window, and in a sheet over it on a phone. */
export function WithExplanation({
  alert,
  onClose,
  children,
}: WithExplanationProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const answer = alert && <WhyThisAlert alert={alert} />;

  const panel = answer && (
    <Pane>
      <Row>
        <Text role="heading" aria-level={2} variant="title" grow>
          {t('notifications.why')}
        </Text>
        <IconButton icon="x" label={t('kit.close')} onPress={onClose} />
      </Row>
      {answer}
    </Pane>
  );

  return (
    <Split detail={panel}>
      {children}
      <Sheet
        visible={!isWide && alert !== undefined}
        title={t('notifications.why')}
        onClose={onClose}
      >
        {answer}
      </Sheet>
    </Split>
  );
}
