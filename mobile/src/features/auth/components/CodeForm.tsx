import { authRoutes } from '@mendshift/contract/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';

const schema = authRoutes.verifyCode.body.pick({ code: true });

interface CodeFormProps {
  email: string;
  minutes: number;
  isResending: boolean;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => void;
  onChangeEmail: () => void;
}

export function CodeForm({
  email,
  minutes,
  isResending,
  onSubmit,
  onResend,
  onChangeEmail,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
    refusalField: 'code',
  });

  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="headline">
          {t('auth.checkEmail')}
        </Text>
        <Text color="quiet">{t('auth.codeSent', { email, minutes })}</Text>
      </Stack>
      <TextField
        {...form.field('code')}
        label={t('auth.code')}
        icon="key"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('auth.signIn')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
      <Stack gap="none">
        <Button
          variant="text"
          size="small"
          label={t('auth.resend')}
          loading={isResending}
          onPress={() => {
            form.reset();
            onResend();
          }}
        />
        <Button
          variant="text"
          size="small"
          label={t('auth.changeEmail')}
          onPress={onChangeEmail}
        />
      </Stack>
    </Stack>
  );
}
