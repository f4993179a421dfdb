import { languages } from '@mendshift/contract/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from '@/components/ui/Link';
import { Menu } from '@/components/ui/Menu';
import { deviceZone } from '@/constants/device';
import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from '@/features/auth/api';
import { CodeForm } from '@/features/auth/components/CodeForm';
import {
  EmailForm,
  type CodeRequest,
} from '@/features/auth/components/EmailForm';
import { SignInLayout } from '@/features/auth/components/SignInLayout';
import { userLoaded } from '@/features/auth/sessionSlice';
import { languageNames } from '@/locales';
import { languageChosen } from '@/redux/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { attempt, showSuccess } from '@/services/feedback';
import { sessionToken } from '@/services/sessionToken';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [requestCode, { isLoading: isSending }] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const [request, setRequest] = useState<CodeRequest>({
    email: '',
    role: 'clinician',
  });
  const [codeMinutes, setCodeMinutes] = useState<number>();

  async function sendCode(body: CodeRequest): Promise<void> {
    const { expiresInMinutes } = await requestCode({ body }).unwrap();
    setRequest(body);
    setCodeMinutes(expiresInMinutes);
  }

  async function resendCode(): Promise<void> {
    await sendCode(request);
    showSuccess(t('auth.resent'));
  }

  async function signIn(code: string): Promise<void> {
    const body = { email: request.email, code, timeZone: deviceZone };
    const { token, user } = await verifyCode({ body }).unwrap();
    await sessionToken.save(token);
    dispatch(userLoaded(user));
  }

  return (
    <SignInLayout footer={<LanguageMenu />}>
      {codeMinutes === undefined ? (
        <EmailForm initial={request} onSubmit={sendCode} />
      ) : (
        <CodeForm
          email={request.email}
          minutes={codeMinutes}
          isResending={isSending}
          onSubmit={signIn}
          onResend={() => void attempt(resendCode)}
          onChangeEmail={() => setCodeMinutes(undefined)}
        />
      )}
    </SignInLayout>
  );
}

function LanguageMenu(): ReactNode {
  const dispatch = useAppDispatch();
  const current = useAppSelector((state) => state.device.language);

  return (
    <Menu
      anchor={(open) => (
        <Link icon="globe" label={languageNames[current]} onPress={open} />
      )}
      items={languages.map((language) => ({
        label: languageNames[language],
        selected: language === current,
        onPress: () => dispatch(languageChosen(language)),
      }))}
    />
  );
}
