import {
  problemsOf,
  shiftTypes,
  specialties,
  type Problem,
} from '@mendshift/contract/core';
import { feedFilters } from '@mendshift/contract/shifts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Link } from '@/components/ui/Link';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useCountFeedQuery } from '../api';
import { countText, type Filters } from '../helpers/filters';
import type { Feed } from '../useFeed';

const distances = [5, 10, 25, 50, 100];
const ratings = [3, 4, 4.5];
const any = 0;

export function FilterSheet({
  feed,
  onClose,
}: {
  feed: Feed;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(feed.filters);
  const change = (part: Filters): void => setDraft({ ...draft, ...part });
  const { error } = feedFilters.safeParse(draft);
  const total = useCountFeedQuery(
    { query: feed.queryWith(draft) },
    { skip: Boolean(error) },
  ).currentData?.total;
  const hasOrigin = feed.summary?.origin !== null;
  const miles = [
    ...new Set([any, ...distances, feed.filters.maxMiles ?? any]),
  ].sort((a, b) => a - b);

  const footer = (
    <Row>
      <Button
        variant="secondary"
        label={t('feed.filters.reset')}
        onPress={() => {
          feed.reset();
          onClose();
        }}
      />
      <Button
        grow
        label={
          total === undefined
            ? t('feed.filters.show')
            : t('feed.filters.showCount', {
                count: total,
                total: countText(total, t),
              })
        }
        disabled={Boolean(error)}
        onPress={() => {
          feed.setFilters(draft);
          onClose();
        }}
      />
    </Row>
  );

  return (
    <Sheet
      visible
      title={t('feed.filters.title')}
      onClose={onClose}
      footer={footer}
    >
      <Chips
        multiple
        label={t('feed.filters.type')}
        options={shiftTypes.map((value) => ({
          value,
          label: t(`shiftTypes.${value}`),
        }))}
        value={draft.type}
        onChange={(type) => change({ type })}
      />
      <Chips
        label={t('feed.filters.distance')}
        hint={hasOrigin ? undefined : t('feed.filters.needsHome')}
        disabled={!hasOrigin}
        options={miles.map((value) => ({
          value,
          label:
            value === any
              ? t('feed.filters.anyDistance')
              : t('feed.card.miles', { miles: value }),
        }))}
        value={hasOrigin ? (draft.maxMiles ?? any) : any}
        onChange={(maxMiles: number) =>
          change({ maxMiles: maxMiles || undefined })
        }
      />
      <Chips
        label={t('feed.filters.rating')}
        hint={draft.minRating ? t('feed.filters.ratingHint') : undefined}
        options={[
          { value: any, label: t('feed.filters.anyRating') },
          ...ratings.map((value) => ({
            value,
            icon: 'star' as const,
            label: `${value}+`,
          })),
        ]}
        value={draft.minRating ?? any}
        onChange={(minRating: number) =>
          change({ minRating: minRating || undefined })
        }
      />
      <DateRange
        range={draft}
        today={feed.summary?.today}
        problems={error ? problemsOf(error) : {}}
        onChange={change}
      />
      <Chips
        multiple
        label={t('feed.filters.specialty')}
        options={specialties.map((value) => ({
          value,
          label: t(`specialties.${value}`),
        }))}
        value={draft.specialty}
        onChange={(specialty) => change({ specialty })}
      />
    </Sheet>
  );
}

interface DateRangeProps {
  range: Filters;
  today: string | undefined;
  problems: Record<string, Problem>;
  onChange: (range: Filters) => void;
}

const ends = ['from', 'to'] as const;

function DateRange({
  range,
  today,
  problems,
  onChange,
}: DateRangeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row equal>
        {ends.map((end) => (
          <DateField
            key={end}
            label={t(`feed.filters.${end}`)}
            placeholder={t('feed.filters.anyDate')}
            min={today}
            value={range[end]}
            error={problems[end] && t(`problems.${problems[end].code}`)}
            onChange={(date) => onChange({ [end]: date || undefined })}
          />
        ))}
      </Row>
      {ends.some((end) => range[end]) && (
        <Link
          label={t('feed.filters.clearDates')}
          onPress={() => onChange({ from: undefined, to: undefined })}
        />
      )}
    </>
  );
}
