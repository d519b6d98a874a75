import type { Tone } from './tokens';

// Tailwind finds classes by scanning source text, so each name is written in full.

export const tintClasses: Record<Tone, string> = {
  accent: 'bg-accent-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
  pattern: 'bg-pattern-tint',
  neutral: 'bg-neutral-tint',
};

export const fillClasses: Record<Tone, string> = {
  accent: 'bg-accent-fill',
  warning: 'bg-warning-fill',
  danger: 'bg-danger-fill',
  info: 'bg-info-fill',
  pattern: 'bg-pattern-fill',
  neutral: 'bg-neutral-fill',
};
