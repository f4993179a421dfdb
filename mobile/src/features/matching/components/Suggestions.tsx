import type { Suggestion } from '@mendshift/contract/shifts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface SuggestionsProps {
  suggestions: readonly Suggestion[];
  onUse: (suggestion: Suggestion) => Promise<unknown>;
}

// Only these two day names change in the Spanish plural.
const weekend = [6, 0];

export function Suggestions({
  suggestions,
  onUse,
}: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [saving, setSaving] = useState<Suggestion>();

  function describe(suggestion: Suggestion): string {
    switch (suggestion.kind) {
      case 'add_day':
        return t(
          weekend.includes(suggestion.weekday)
            ? 'feed.suggestions.add_weekend_day'
            : 'feed.suggestions.add_day',
          { day: format.longWeekday(suggestion.weekday) },
        );
      case 'start_earlier':
      case 'end_later':
        return t(`feed.suggestions.${suggestion.kind}`, {
          duration: format.duration(suggestion.minutes),
        });
      case 'more_miles':
        return t('feed.suggestions.more_miles', { count: suggestion.miles });
    }
  }

  async function take(suggestion: Suggestion): Promise<void> {
    setSaving(suggestion);
    await onUse(suggestion);
    setSaving(undefined);
  }

  return (
    <Banner icon="trending-up" title={t('feed.suggestions.title')}>
      {suggestions.map((suggestion) => {
        const gain = t('feed.suggestions.gain', {
          change: describe(suggestion),
          more: suggestion.more,
        });
        return (
          <Row key={gain}>
            <Text grow>{gain}</Text>
            <Button
              variant="secondary"
              size="small"
              icon="plus"
              label={t('feed.suggestions.use')}
              aria-label={`${t('feed.suggestions.use')}. ${gain}`}
              loading={saving === suggestion}
              disabled={saving !== undefined && saving !== suggestion}
              onPress={() => void take(suggestion)}
            />
          </Row>
        );
      })}
    </Banner>
  );
}
