import {
  maxCommentLength,
  reviewEntry,
  type ReviewEntry,
} from '@mendshift/contract/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Pane } from '@/components/ui/Pane';
import { Stack } from '@/components/ui/Stack';
import { StarsField } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { space } from '@/theme';

const verdicts = ['none', 'poor', 'fair', 'good', 'great', 'best'] as const;

interface ReviewFormProps {
  facilityName: string;
  onSubmit: (entry: ReviewEntry) => Promise<unknown>;
}

export function ReviewForm({
  facilityName,
  onSubmit,
}: ReviewFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: reviewEntry,
    defaultValues: { stars: 0, comment: '' },
    onSubmit,
  });
  useDiscardGuard(form.isUnsaved);
  const stars = form.field('stars');

  return (
    <Pane
      footer={
        <Button
          label={t('reviews.write.submit')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Card>
        <Stack align="center" style={styles.question}>
          <Avatar name={facilityName} tone="info" size="large" />
          <Text role="heading" aria-level={2} variant="title" align="center">
            {t('reviews.write.question', { facility: facilityName })}
          </Text>
          <Stack gap="xs" align="center">
            <StarsField
              label={t('reviews.write.stars')}
              hideLabel
              value={stars.value}
              onChange={stars.onChange}
            />
            <Text
              aria-live="polite"
              variant="label"
              color={stars.error ? 'danger' : 'quiet'}
            >
              {stars.error ??
                t(`reviews.write.verdicts.${verdicts[stars.value] ?? 'none'}`)}
            </Text>
          </Stack>
        </Stack>
        <TextField
          {...form.field('comment')}
          label={t('reviews.write.comment')}
          placeholder={t('reviews.write.placeholder')}
          limit={maxCommentLength}
          optional
          multiline
        />
      </Card>
      <InfoRow icon="eye">{t('reviews.write.privacy')}</InfoRow>
      <InfoRow icon="lock">{t('reviews.write.final')}</InfoRow>
    </Pane>
  );
}

const styles = StyleSheet.create({ question: { padding: space.md } });
