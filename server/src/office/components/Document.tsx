import { LOGO_PATHS, LOGO_SIZE } from '@lintel/theme';
import type { ReactNode } from 'react';
import { ICON_URL, SCRIPT_URL, STYLESHEET_URL } from '../assets';
import { HOME_URL } from '../urls';
import { Notices } from './Notice';

interface DocumentProps {
  title: string;
  children: ReactNode;
}

export function Document({ title, children }: DocumentProps): ReactNode {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Lintel`}</title>
        <link rel="icon" href={ICON_URL} />
        <link rel="stylesheet" href={STYLESHEET_URL} />
        <script type="module" src={SCRIPT_URL} />
      </head>
      <body>{children}</body>
    </html>
  );
}

export function Brand(): ReactNode {
  return (
    <a className="brand" href={HOME_URL}>
      <svg viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`} aria-hidden>
        <path d={LOGO_PATHS.join('')} />
      </svg>
      Lintel
    </a>
  );
}

/** A page without navigation. */
export function StandalonePage({ title, children }: DocumentProps): ReactNode {
  return (
    <Document title={title}>
      <main className="standalone">
        <Brand />
        <div className="card stack">
          <h1>{title}</h1>
          <Notices />
          {children}
        </div>
      </main>
    </Document>
  );
}
