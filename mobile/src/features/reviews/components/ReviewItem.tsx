import type { PublicReview } from '@mendshift/contract/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

export function ReviewItem({
  review: { author, stars, comment, month },
}: {
  review: PublicReview;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="sm">
      <ListRow
        leading={
          author ? (
            <Avatar name={author.name} />
          ) : (
            <Avatar icon="user" tone="neutral" />
          )
        }
        title={
          author
            ? t('reviews.author', { replace: author })
            : t('reviews.formerClinician')
        }
        subtitle={format.monthYear(month)}
        trailing={<Stars value={stars} />}
      />
      {comment ? <Text color="quiet">{comment}</Text> : null}
    </Stack>
  );
}
