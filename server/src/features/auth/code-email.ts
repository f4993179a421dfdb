import type { Language } from '@mendshift/contract/core';
import type { SendMailOptions } from 'nodemailer';
import { translator } from '#locales';
import type { Settings } from '#platform/settings';
import { codeLife } from './code-limits';

export async function codeEmail(
  code: string,
  language: Language,
  _settings: Settings,
): Promise<SendMailOptions> {
  const t = translator(language);
  return {
    subject: t('auth.subject', { code }),
    text: [
      t('auth.heading'),
      code,
      t('auth.life', codeLife),
      t('auth.notYou'),
    ].join('\n\n'),
  };
}
