import { linkTo, type Language } from '@mendshift/contract/core';
import type { ReactNode } from 'react';
import { translator } from '#locales';
import {
  colors,
  Layout,
  Line,
  Lines,
  LinkButton,
  renderEmail,
  TintedBox,
  type EmailBody,
  type Tint,
} from '#platform/mail/kit';
import type { Card, Message } from '../message';

interface EmailProps {
  message: Message;
  language: Language;
  publicUrl: string;
  unsubscribeUrl: string;
}

const linkStyle = {
  color: colors.link,
  fontWeight: 600,
  textDecoration: 'none',
};

function ShiftCard({ card, tint }: { card: Card; tint: Tint }): ReactNode {
  return (
    <TintedBox tint={tint}>
      <Line bold style={{ fontSize: 17 }}>
        {card.title}
      </Line>
      <Line gap={8}>
        <Lines texts={card.when} />
      </Line>
      <Line quiet gap={8}>
        <Lines texts={card.where} />
      </Line>
      <Line bold gap={8}>
        {card.pay}
      </Line>
    </TintedBox>
  );
}

/** Text that wraps between its facts, and not in the middle of a time. */
function Facts({ text }: { text: string }): ReactNode {
  const lines = text.split('\n').map((line) =>
    line.split(/(?<=·)( )/).map((part, index) =>
      part === ' ' ? (
        part
      ) : (
        <span key={index} style={{ display: 'inline-block' }}>
          {part}
        </span>
      ),
    ),
  );
  return <Lines texts={lines} />;
}

function Changes({ message: { changes }, language }: EmailProps): ReactNode {
  if (!changes?.length) return null;
  const t = translator(language);
  return (
    <TintedBox tint="warning">
      {changes.map(({ label, before, after }, index) => (
        <Line key={label} gap={index === 0 ? 0 : 12}>
          <b>{label}</b>
          <br />
          {t('notifications.email.before')}: <s>{before}</s>
          <br />
          {t('notifications.email.after')}: <b>{after}</b>
        </Line>
      ))}
    </TintedBox>
  );
}

function Sections({ message: { sections } }: EmailProps): ReactNode {
  return sections?.map(
    ({ heading, text }, index) =>
      text && (
        <div key={index} style={{ marginTop: 16 }}>
          {heading && <Line bold>{heading}</Line>}
          <Line quiet>
            <Lines texts={text.split('\n')} />
          </Line>
        </div>
      ),
  );
}

function List({ message: { list }, publicUrl }: EmailProps): ReactNode {
  if (!list?.items.length) return null;
  return (
    <div style={{ marginTop: list.heading ? 20 : 16 }}>
      {list.heading && <Line bold>{list.heading}</Line>}
      {list.items.map(({ title, body, link }, index) => (
        <TintedBox key={index} tint="info" gap={8}>
          <Line>
            <a href={publicUrl + link} style={linkStyle}>
              {title}
            </a>
          </Line>
          <Line quiet gap={2}>
            <Facts text={body} />
          </Line>
        </TintedBox>
      ))}
    </div>
  );
}

function Buttons({ message, language, publicUrl }: EmailProps): ReactNode {
  const open = {
    label: translator(language)('notifications.email.open'),
    link: message.link,
  };
  return (message.buttons ?? [open]).map(({ label, link }, index) => (
    <LinkButton key={label} href={publicUrl + link} main={index === 0}>
      {label}
    </LinkButton>
  ));
}

function Footer({
  message,
  language,
  publicUrl,
  unsubscribeUrl,
}: EmailProps): ReactNode {
  const t = translator(language);
  return (
    <>
      <Line quiet>{message.reason}</Line>
      <Line quiet gap={6}>
        <a href={publicUrl + linkTo('NotificationSettings')} style={linkStyle}>
          {t('notifications.email.settings')}
        </a>
        {' · '}
        <a href={unsubscribeUrl} style={linkStyle}>
          {t('notifications.email.unsubscribe')}
        </a>
      </Line>
    </>
  );
}

export function renderNotification(props: EmailProps): Promise<EmailBody> {
  const {
    title,
    heading = title,
    body,
    card,
    intro = card ? undefined : body,
    tone,
    footnote,
  } = props.message;
  return renderEmail(
    <Layout
      language={props.language}
      heading={heading}
      preview={body}
      footer={<Footer {...props} />}
    >
      {intro && (
        <Line quiet gap={8}>
          <Facts text={intro} />
        </Line>
      )}
      <Changes {...props} />
      {card && (
        <ShiftCard
          card={card}
          tint={props.message.changes?.length ? 'info' : tone}
        />
      )}
      <Sections {...props} />
      <List {...props} />
      <Buttons {...props} />
      {footnote && (
        <Line quiet gap={16}>
          {footnote}
        </Line>
      )}
    </Layout>,
  );
}
