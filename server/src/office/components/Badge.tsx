import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Notice } from '../flash';

export interface BadgeProps {
  label: string;
  icon: LucideIcon;
  tone?: Notice['tone'] | 'special' | 'neutral';
}

export function Badge({ label, icon: Icon, tone = 'neutral' }: BadgeProps): ReactNode {
  return (
    <span className={`badge ${tone}`}>
      <Icon />
      {label}
    </span>
  );
}
