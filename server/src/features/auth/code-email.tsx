import type { Language } from '@mendshift/contract/core';
import type { SendMailOptions } from 'nodemailer';
import { translator } from '#locales';
import { Layout, Line, renderEmail, TintedBox } from '#platform/mail/kit';
import { codeLife } from './code-limits';

export async function codeEmail(
  code: string,
  language: Language,
): Promise<SendMailOptions> {
  const t = translator(language);
  const life = t('auth.life', codeLife);
  const body = await renderEmail(
    <Layout
      language={language}
      heading={t('auth.heading')}
      preview={life}
      footer={<Line quiet>{t('auth.notYou')}</Line>}
    >
      <TintedBox tint="info">
        <Line
          bold
          style={{
            fontSize: 32,
            lineHeight: '44px',
            letterSpacing: 8,
            textAlign: 'center',
          }}
        >
          {code}
        </Line>
      </TintedBox>
      <Line quiet gap={16}>
        {life}
      </Line>
    </Layout>,
  );
  return { subject: t('auth.subject', { code }), ...body };
}
