import { languages, shiftTypes } from '@mendshift/contract/core';
import {
  preferenceLimits,
  type Preferences,
} from '@mendshift/contract/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Pane } from '@/components/ui/Pane';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useUpdateMeMutation } from '@/features/auth/api';
import { useUser } from '@/features/auth/useUser';
import {
  useGetPreferencesQuery,
  useSavePreferencesMutation,
} from '@/features/preferences/api';
import { FitCount } from '@/features/preferences/components/FitCount';
import { TimeOffCard } from '@/features/preferences/components/TimeOffCard';
import { WeekEditor } from '@/features/preferences/components/WeekEditor';
import { preferencesForm } from '@/features/preferences/helpers/values';
import { toWeek, toWindows } from '@/features/preferences/helpers/week';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useNow';
import { languageNames } from '@/locales';
import { showSuccess } from '@/services/feedback';

export function PreferencesScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const query = useGetPreferencesQuery();
  return (
    <Screen
      title={t('common.screens.Preferences')}
      onBack={go.back}
      width="form"
      scroll={false}
    >
      <QueryState query={query}>
        {(saved) => <PreferencesForm saved={saved} onSaved={go.back} />}
      </QueryState>
    </Screen>
  );
}

function PreferencesForm({
  saved: { windows, ...saved },
  onSaved,
}: {
  saved: Preferences;
  onSaved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const today = useToday();
  const [savePreferences] = useSavePreferencesMutation();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({
    schema: preferencesForm,
    defaultValues: { ...saved, week: toWeek(windows), language: user.language },
    onSubmit: async ({ week, language, ...rest }) => {
      await savePreferences({
        body: { ...rest, windows: toWindows(week) },
      }).unwrap();
      if (language !== user.language)
        await updateMe({ body: { language } }).unwrap();
      showSuccess(t('preferences.saved', { lng: language }));
      onSaved();
    },
  });
  useDiscardGuard(form.isUnsaved);
  const { values } = form;

  return (
    <Pane
      footer={
        <>
          <FitCount
            draft={{
              windows: toWindows(values.week),
              maxMiles: values.maxMiles,
              shiftTypes: values.shiftTypes,
              timeOff: values.timeOff,
            }}
          />
          <Button
            label={t('preferences.save')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <WeekEditor
        {...form.field('week')}
        showErrors={form.formState.isSubmitted}
      />
      <Card gap="none">
        <Slider
          {...form.field('maxMiles')}
          label={t('preferences.distance.label')}
          unit={t('preferences.distance.unit', {
            count: Number(values.maxMiles),
          })}
          min={preferenceLimits.minMiles}
          max={preferenceLimits.maxMiles}
        />
        <Text variant="caption" color="quiet">
          {t('preferences.distance.hint')}
        </Text>
      </Card>
      <TimeOffCard {...form.field('timeOff')} today={today} />
      <Card title={t('preferences.shiftTypes')} gap="xs">
        <Chips
          {...form.field('shiftTypes')}
          multiple
          hideLabel
          label={t('preferences.shiftTypes')}
          options={shiftTypes.map((value) => ({
            value,
            label: t(`shiftTypes.${value}`),
          }))}
        />
      </Card>
      <Card title={t('preferences.language')} gap="xs">
        <Chips
          {...form.field('language')}
          hideLabel
          label={t('preferences.language')}
          options={languages.map((value) => ({
            value,
            label: languageNames[value],
          }))}
        />
      </Card>
    </Pane>
  );
}
