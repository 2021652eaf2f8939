import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { PageContext, type PageState } from './page-context';

export function sendPage(
  reply: FastifyReply,
  page: ReactNode,
  state: Omit<PageState, 'url' | 'csrfToken'>,
): FastifyReply {
  const value = { ...state, url: reply.request.url, csrfToken: reply.generateCsrf() };
  const markup = renderToStaticMarkup(<PageContext value={value}>{page}</PageContext>);
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${markup}`);
}
