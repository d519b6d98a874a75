import type { Report } from '@/api/schema';

export function isExtracted({ status }: Pick<Report, 'status'>): boolean {
  return status === 'ready' || status === 'partial';
}
