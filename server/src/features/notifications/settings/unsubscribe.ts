import type { Language } from '@mendshift/contract/core';
import type { notificationRoutes } from '@mendshift/contract/notifications';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Db } from '#platform/db/connect';
import { transact } from '#platform/db/transact';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { announceChange } from '#platform/realtime/changes';
import { changeSettings } from './change-settings';
import { askingPage, donePage } from './unsubscribe-pages';

/** Mail programs post a form, in either encoding (RFC 8058). The address says it all, so the form goes unread. */
export function acceptForms(app: FastifyInstance): void {
  app.addContentTypeParser(
    ['application/x-www-form-urlencoded', 'multipart/form-data'],
    { parseAs: 'string' },
    (_request, form, done) => done(null, form),
  );
}

function holderOf(
  db: Db,
  token: string,
): Promise<{ id: string; language: Language }> {
  return db
    .selectFrom('users')
    .select(['id', 'language'])
    .where('unsubscribeToken', '=', token)
    .executeTakeFirstOrThrow(notFound);
}

function asPage(reply: FastifyReply): void {
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
}

export const askToUnsubscribe: Handler<
  typeof notificationRoutes.askToUnsubscribe
> = async ({ params, query, reply }, { db }) => {
  const { language } = await holderOf(db, params.token);
  asPage(reply);
  return askingPage(language, query.topic);
};

export const unsubscribe: Handler<
  typeof notificationRoutes.unsubscribe
> = async ({ params, query: { topic }, reply }, services) => {
  const { id, language } = await holderOf(services.db, params.token);
  await transact(services, async (tx) => {
    if (topic)
      await changeSettings(tx, id, { topics: [{ topic, email: false }] });
    else
      await tx
        .updateTable('users')
        .set({ emailOn: false })
        .where('id', '=', id)
        .execute();
    await announceChange(tx, [id], ['account']);
  });
  asPage(reply);
  return donePage(language, topic, services.settings.publicUrl);
};
