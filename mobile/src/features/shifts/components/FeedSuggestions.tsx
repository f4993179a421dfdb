import type { Suggestion } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Suggestions } from '@/features/matching/components/Suggestions';
import { useSavePreferencesMutation } from '@/features/preferences/api';
import { attempt, showSuccess } from '@/services/feedback';
import { useListSuggestionsQuery } from '../api';

export function FeedSuggestions(): ReactNode {
  const { t } = useTranslation();
  const suggestions = useListSuggestionsQuery().data?.items ?? [];
  const [savePreferences] = useSavePreferencesMutation();

  const save = ({ preferences }: Suggestion): Promise<boolean> =>
    attempt(async () => {
      await savePreferences({ body: preferences }).unwrap();
      showSuccess(t('feed.suggestions.saved'));
    });

  return (
    suggestions.length > 0 && (
      <Suggestions suggestions={suggestions} onUse={save} />
    )
  );
}
