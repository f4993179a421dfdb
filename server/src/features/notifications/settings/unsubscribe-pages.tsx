import { linkTo, type Language } from '@mendshift/contract/core';
import type { Topic } from '@mendshift/contract/notifications';
import { render } from '@react-email/render';
import type { ReactNode } from 'react';
import { translator } from '#locales';
import { buttonLook, Layout, Line, LinkButton } from '#platform/mail/kit';

function PostButton({
  query,
  main,
  children,
}: {
  query: string;
  main: boolean;
  children: string;
}): ReactNode {
  return (
    <form
      method="post"
      action={`?${query}`}
      style={{ marginTop: main ? 20 : 12 }}
    >
      <button {...buttonLook(main)}>{children}</button>
    </form>
  );
}

export function askingPage(
  language: Language,
  topic: Topic | undefined,
): Promise<string> {
  const t = translator(language);
  const heading = topic
    ? t('notifications.unsubscribe.askTopic', {
        topic: t(`notifications.unsubscribe.topics.${topic}`),
      })
    : t('notifications.unsubscribe.askAll');
  return render(
    <Layout language={language} heading={heading}>
      <Line quiet gap={8}>
        {t('notifications.unsubscribe.inbox')}
      </Line>
      {topic && (
        <PostButton query={`topic=${topic}`} main>
          {t('notifications.unsubscribe.stopTopic')}
        </PostButton>
      )}
      <PostButton query="" main={!topic}>
        {t('notifications.unsubscribe.stopAll')}
      </PostButton>
    </Layout>,
  );
}

export function donePage(
  language: Language,
  topic: Topic | undefined,
  publicUrl: string,
): Promise<string> {
  const t = translator(language);
  const stopped = topic
    ? t('notifications.unsubscribe.doneTopic', {
        topic: t(`notifications.unsubscribe.topics.${topic}`),
      })
    : t('notifications.unsubscribe.doneAll');
  return render(
    <Layout language={language} heading={t('notifications.unsubscribe.done')}>
      <Line quiet gap={8}>
        {stopped} {t('notifications.unsubscribe.inbox')}
      </Line>
      <LinkButton href={publicUrl + linkTo('NotificationSettings')} main>
        {t('notifications.email.settings')}
      </LinkButton>
    </Layout>,
  );
}
