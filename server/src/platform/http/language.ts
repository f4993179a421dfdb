import { languages, type Language } from '@mendshift/contract/core';
import type { FastifyRequest } from 'fastify';

/** The signed-in user's language, or else the first of ours that the request asks for. */
export function languageOf(request: FastifyRequest): Language {
  if (request.caller) return request.caller.language;
  const asked = (request.headers['accept-language'] ?? '')
    .toLowerCase()
    .split(/[^a-z]+/);
  return (
    asked.flatMap((tag) =>
      languages.filter((language) => language === tag),
    )[0] ?? 'en'
  );
}
