import { BYTES_PER_MEGABYTE } from '../report-text';

// The server enforces both limits. The app repeats them to refuse a file before it is sent.
export const MAX_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_PAGE_COUNT = 10;
