import type { Report } from '@/api/schema';

export function isExtracted({ status }: Pick<Report, 'status'>): boolean {
  return status === 'ready' || status === 'partial';
}

/** A damaged report has no content, and the server accepts only its deletion. */
export function isDamaged({ errorCode }: Pick<Report, 'errorCode'>): boolean {
  return errorCode === 'damaged_record';
}
