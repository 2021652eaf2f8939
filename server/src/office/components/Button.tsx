import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

interface ButtonStyle {
  variant?: 'primary' | 'outlined' | 'quiet' | 'success' | 'danger';
  icon?: LucideIcon;
}

export function Button({
  variant = 'outlined',
  icon: Icon,
  children,
  ...props
}: ButtonStyle & ComponentProps<'button'>): ReactNode {
  return (
    <button className={`button ${variant}`} {...props}>
      {Icon && <Icon />}
      {children}
    </button>
  );
}

export function LinkButton({
  variant = 'outlined',
  icon: Icon,
  children,
  ...props
}: ButtonStyle & ComponentProps<'a'>): ReactNode {
  return (
    <a className={`button ${variant}`} {...props}>
      {Icon && <Icon />}
      {children}
    </a>
  );
}
