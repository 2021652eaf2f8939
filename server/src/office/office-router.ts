import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ReactNode } from 'react';
import type { Context } from '../context';
import { countOpenItems } from '../review/open-counts';
import { setFlash } from '../users/sessions';
import type { Flash } from './flash';
import { describeRefusedForm } from './form-errors';
import { sendPage } from './render-page';
import { returnUrlSchema } from './urls';

export interface FormOutcome extends Flash {
  /** Where to go next. By default, the page that held the form. */
  location?: string;
  /** Shown in place of a redirect, for content that must not be stored. */
  page?: ReactNode;
}

export function reportSuccess(text: string, location?: string): FormOutcome {
  return { notices: [{ tone: 'success', text }], location };
}

/** Declares the pages and forms of a signed-in user. */
export class OfficeRouter {
  constructor(
    readonly app: FastifyInstance,
    readonly context: Context,
  ) {}

  addPage(
    path: string,
    loadPage: (context: Context, request: FastifyRequest) => Promise<ReactNode> | ReactNode,
  ): void {
    this.app.get(path, async (request, reply) =>
      this.sendPage(reply, await loadPage(this.context, request)),
    );
  }

  /** A ZodError or RefusalError leads back to the form, with its messages and the typed text. */
  addForm(
    path: string,
    submitForm: (context: Context, request: FastifyRequest) => Promise<FormOutcome>,
  ): void {
    this.app.post<{ Body?: { returnUrl?: unknown } }>(path, async (request, reply) => {
      const { location, page, ...flash }: FormOutcome = await submitForm(
        this.context,
        request,
      ).catch(error => describeRefusedForm(error, request.url, request.body));
      if (page) return this.sendPage(reply, page);
      await setFlash(this.context.database, request.session, flash);
      return reply.redirect(location ?? returnUrlSchema.parse(request.body?.returnUrl), 303);
    });
  }

  private async sendPage(reply: FastifyReply, page: ReactNode): Promise<FastifyReply> {
    const { database, settings } = this.context;
    const { session } = reply.request;
    if (session.flash) await setFlash(database, session, null);
    const user = { email: session.email, openCounts: await countOpenItems(database) };
    return sendPage(reply, page, { ...session.flash, timeZone: settings.timeZone, user });
  }
}
