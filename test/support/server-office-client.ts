import Papa from 'papaparse';
import type { TestServer } from './server';

const HTML_ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  '#x27': "'",
};

type FormFields = Record<string, string | File | (string | File)[]>;

export function parseCsv(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

function extractText(html: string): string {
  return html
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .replace(/&([^;]+);/g, (_, name) => HTML_ENTITIES[name]);
}

/** Uses the back office as a browser without scripts does: it keeps cookies and follows redirects. */
export class OfficeClient {
  private readonly cookies = new Map<string, string>();
  private csrfToken = '';

  constructor(public serverUrl: string) {}

  async sendRequest(path: string, init: RequestInit = {}): Promise<Response> {
    const response = await fetch(this.serverUrl + path, {
      ...init,
      headers: { ...init.headers, cookie: [...this.cookies.values()].join('; ') },
      redirect: 'manual',
    });
    for (const cookie of response.headers.getSetCookie()) {
      this.cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    }
    return response;
  }

  async openPage(path: string, init?: RequestInit) {
    let response = await this.sendRequest(path, init);
    while (response.headers.has('location')) {
      path = response.headers.get('location')!;
      response = await this.sendRequest(path);
    }
    const html = await response.text();
    this.csrfToken = /name="_csrf" value="([^"]+)"/.exec(html)?.[1] ?? this.csrfToken;
    return { status: response.status, path, html, text: extractText(html) };
  }

  submitForm(path: string, fields: FormFields = {}) {
    const form = new FormData();
    const entries = Object.entries({ _csrf: this.csrfToken, ...fields } as FormFields).flatMap(
      ([name, values]) => [values].flat().map(value => [name, value] as [string, string]),
    );
    for (const [name, value] of entries) form.append(name, value);
    const hasFiles = entries.some(([, value]) => typeof value !== 'string');
    return this.openPage(path, {
      method: 'POST',
      body: hasFiles ? form : new URLSearchParams(entries),
    });
  }

  async signIn(credentials: { email: string; password: string }) {
    await this.openPage('/office/sign-in');
    return this.submitForm('/office/sign-in', credentials);
  }

  async downloadRows(kind: 'events' | 'hours', from: string, to = from) {
    const response = await this.sendRequest(`/office/export/${kind}.csv?from=${from}&to=${to}`);
    return parseCsv(await response.text());
  }
}

export async function createSignedInClient(server: TestServer, email?: string) {
  const client = new OfficeClient(server.url);
  await client.signIn(await server.createUser(email));
  return client;
}
