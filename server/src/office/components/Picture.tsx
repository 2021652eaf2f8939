import { UserRound } from 'lucide-react';
import type { ReactNode } from 'react';

export function Picture({ url, alt = '' }: { url?: string; alt?: string }): ReactNode {
  if (url) return <img className="picture" src={url} alt={alt} loading="lazy" />;
  return (
    <span className="picture">
      <UserRound />
    </span>
  );
}

interface PersonLinkProps {
  name: string;
  detail?: ReactNode;
  pictureUrl?: string;
  hasPicture?: boolean;
  href: string;
}

export function PersonLink({
  name,
  detail,
  pictureUrl,
  hasPicture = true,
  href,
}: PersonLinkProps): ReactNode {
  return (
    <a className="person" href={href}>
      {hasPicture && <Picture url={pictureUrl} />}
      <span>
        <strong>{name}</strong> <span className="caption">{detail}</span>
      </span>
    </a>
  );
}
