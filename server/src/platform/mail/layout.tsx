import type { Language } from '@mendshift/contract/core';
import { Container, Head, Html, Section } from '@react-email/components';
import { render, toPlainText } from '@react-email/render';
import type { CSSProperties, ReactNode } from 'react';
import { colors, darkScheme } from './theme';

const brand = 'Mendshift';

interface LayoutProps {
  language: Language;
  heading: string;
  /** What a mail program shows beside the subject. */
  preview?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The mark is drawn with borders, because an email that loads no picture can't be mistaken for tracking. */
function Bar(): ReactNode {
  return (
    <table
      role="presentation"
      width="100%"
      cellPadding={0}
      cellSpacing={0}
      className="bar"
      style={styles.bar}
      data-skip-in-text
    >
      <tbody>
        <tr>
          <td width={32} style={{ padding: '16px 0 16px 20px' }} aria-hidden>
            <div style={styles.mark}>
              <div style={styles.ring}>
                <div style={{ transform: 'rotate(-45deg)' }}>+</div>
              </div>
            </div>
          </td>
          <td className="brand" style={styles.brand}>
            {brand}
          </td>
        </tr>
      </tbody>
    </table>
  );
}

export function Layout({
  language,
  heading,
  preview,
  footer,
  children,
}: LayoutProps): ReactNode {
  return (
    <Html lang={language}>
      <Head>
        <title>{heading}</title>
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <style>{darkScheme}</style>
      </Head>
      <body style={{ margin: 0, background: colors.page }}>
        <div style={styles.preview} data-skip-in-text>
          {preview}
        </div>
        <div className="page" style={styles.page} role="main">
          <Container style={styles.column}>
            <Bar />
            <Section className="card" style={styles.card}>
              <div style={{ margin: 20 }}>
                <h1 style={styles.heading}>{heading}</h1>
                {children}
              </div>
            </Section>
            <div style={styles.footer}>{footer}</div>
          </Container>
        </div>
      </body>
    </Html>
  );
}

export interface EmailBody {
  html: string;
  text: string;
}

export async function renderEmail(email: ReactNode): Promise<EmailBody> {
  const html = await render(email);
  const text = toPlainText(html, {
    selectors: [{ selector: 'h1', options: { uppercase: false } }],
  });
  return { html, text };
}

const styles = {
  preview: { display: 'none', maxHeight: 0, overflow: 'hidden' },
  page: { padding: '16px 12px', background: colors.page },
  column: {
    maxWidth: 520,
    tableLayout: 'fixed',
    font: '15px/22px Roboto,Helvetica,Arial,sans-serif',
    wordBreak: 'break-word',
  },
  bar: { background: colors.bar, borderRadius: '12px 12px 0 0' },
  mark: { width: 22, padding: 5, borderRadius: 8, background: colors.ink },
  ring: {
    width: 16,
    height: 16,
    border: `3px solid ${colors.bar}`,
    borderTopColor: colors.ink,
    borderRadius: '50%',
    transform: 'rotate(45deg)',
    color: colors.card,
    font: '700 16px/16px Arial,sans-serif',
    textAlign: 'center',
  },
  brand: { paddingLeft: 10, color: colors.ink, fontSize: 20, fontWeight: 700 },
  card: {
    background: colors.card,
    border: `1px solid ${colors.rule}`,
    borderTop: 0,
    borderRadius: '0 0 12px 12px',
  },
  heading: { margin: 0, color: colors.ink, fontSize: 24, lineHeight: '30px' },
  footer: {
    margin: '16px 20px',
    fontSize: 13,
    lineHeight: '20px',
    textAlign: 'center',
  },
} satisfies Record<string, CSSProperties>;
