import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Document } from './Document';
import { Navigation } from './Navigation';
import { Notices } from './Notice';

interface PageProps {
  title: string;
  description?: ReactNode;
  parent?: { href: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, parent, actions, children }: PageProps): ReactNode {
  return (
    <Document title={title}>
      <div className="shell">
        <Navigation />
        <main>
          {parent && (
            <a className="parent-link" href={parent.href}>
              <ArrowLeft />
              {parent.label}
            </a>
          )}
          <div className="page-header">
            <div>
              <h1>{title}</h1>
              {description && <p className="secondary">{description}</p>}
            </div>
            {actions && <div className="row">{actions}</div>}
          </div>
          <Notices />
          {children}
        </main>
      </div>
    </Document>
  );
}

export function Card({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section className="card stack">
      <h2>{title}</h2>
      {children}
    </section>
  );
}
