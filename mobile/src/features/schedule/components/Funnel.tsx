import type { PostingDetail } from '@mendshift/contract/schedule';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { typeScale } from '@/theme';

const steps = ['alerted', 'opened', 'applied', 'booked'] as const;

// In a narrower window the four steps fit only with smaller figures and no arrows.
const roomyFrom = 375;

export function Funnel({
  posting: { funnel, shift },
}: {
  posting: PostingDetail;
}): ReactNode {
  const { t } = useTranslation();
  const isRoomy = useWindowDimensions().width >= roomyFrom;
  const size = isRoomy ? 'title' : 'heading';
  const figures = {
    ...funnel,
    booked: t('schedule.ofTotal', {
      part: shift.filled,
      total: shift.headcount,
    }),
  };

  return (
    <Card>
      <Row gap="none" wrap>
        {steps.map((step, index) => {
          const isFew = figures[step] === 'few';
          const figure = isFew
            ? t('schedule.posting.funnel.few')
            : figures[step].toLocaleString('en-US');
          const label = t(`schedule.posting.funnel.${step}`);
          return (
            <Fragment key={step}>
              {index > 0 && isRoomy && (
                <Icon name="chevron-right" size={14} color="placeholder" />
              )}
              <View
                accessible
                role="group"
                aria-label={`${label}: ${figure}`}
                style={styles.step}
              >
                <Text
                  variant={isFew ? 'caption' : size}
                  weight="bold"
                  color="link"
                  align="center"
                  style={styles.figure}
                >
                  {figure}
                </Text>
                <Text variant="caption" color="quiet" align="center">
                  {label}
                </Text>
              </View>
            </Fragment>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1 },
  figure: { lineHeight: typeScale.title.lineHeight },
});
