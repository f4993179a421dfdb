import { authRoutes, signUpRoles } from '@mendshift/contract/auth';
import type { RouteRequest } from '@mendshift/contract/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';

export type CodeRequest = RouteRequest<typeof authRoutes.requestCode>['body'];

interface EmailFormProps {
  initial: CodeRequest;
  onSubmit: (request: CodeRequest) => Promise<void>;
}

export function EmailForm({ initial, onSubmit }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: authRoutes.requestCode.body,
    defaultValues: initial,
    onSubmit,
    refusalField: 'email',
  });
  const role = form.field('role');

  return (
    <Stack gap="lg">
      <Text role="heading" aria-level={2} variant="headline">
        {t('auth.title')}
      </Text>
      <Field label={t('auth.role')}>
        <Segments
          role="radio"
          label={t('auth.role')}
          options={signUpRoles.map((value) => ({
            value,
            label: t(`auth.roles.${value}`),
          }))}
          value={role.value}
          onChange={role.onChange}
          fill
        />
      </Field>
      <TextField
        {...form.field('email')}
        label={t('auth.email')}
        icon="mail"
        placeholder={t('auth.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('auth.sendCode')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
      <Text color="quiet" align="center">
        {t('auth.noPassword')}
      </Text>
    </Stack>
  );
}
