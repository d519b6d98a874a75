import { randomUUID } from 'expo-crypto';

import { api, unwrapResponse } from '@/api/client';
import { uploadReportFile } from '@/api/transfers';
import type { FileTransfer } from '@/device/file-transfer';
import type { PickedFile } from '@/device/pickers';

import type { ReportDetails } from '../report-details-form';

/** What the server asks for when a PDF is locked or too long. */
export interface PdfOptions {
  password?: string;
  pageNumbers?: number[];
}

export interface ReportUpload extends PdfOptions {
  details: ReportDetails;
  files: PickedFile[];
}

/** The server's draft of one combination of details and files. */
interface Draft {
  contentKey: string;
  requestId: string;
  reportId?: string;
  storedFileCount: number;
}

function sumByteCounts(files: readonly PickedFile[]): number {
  return files.reduce((total, file) => total + file.byteCount, 0);
}

/** Uploads a report. Repeating a failed upload resumes its draft at the first file not yet stored. */
export class ReportUploader {
  private draft: Draft | null = null;
  private abortController = new AbortController();

  constructor(
    private readonly fileTransfer: FileTransfer,
    private readonly onProgress: (sentFraction: number) => void,
  ) {}

  /** Returns the id of the report, which is then processing. */
  async uploadReport(upload: ReportUpload): Promise<string> {
    const draft = this.prepareDraft(upload);
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const body = { ...upload.details, requestId: draft.requestId, fileCount: upload.files.length };
    draft.reportId ??= (await unwrapResponse(api.POST('/reports', { body, signal }))).id;

    const { files, password, pageNumbers } = upload;
    const totalByteCount = Math.max(1, sumByteCounts(files));
    for (const file of files.slice(draft.storedFileCount)) {
      const fileIndex = draft.storedFileCount;
      const storedByteCount = sumByteCounts(files.slice(0, fileIndex));
      await uploadReportFile(this.fileTransfer, {
        reportId: draft.reportId,
        file,
        fileIndex,
        password,
        pageNumbers,
        signal,
        onProgress: (sentFraction) =>
          this.onProgress((storedByteCount + sentFraction * file.byteCount) / totalByteCount),
      });
      draft.storedFileCount += 1;
    }
    this.draft = null;
    return draft.reportId;
  }

  /** Aborts any upload and deletes its draft, whose last file may have arrived unacknowledged. */
  discardDraft(): void {
    this.abortController.abort();
    const id = this.draft?.reportId;
    this.draft = null;
    // The server expires a draft that this request fails to delete.
    if (id) api.DELETE('/reports/{id}', { params: { path: { id } } }).catch(() => undefined);
  }

  private prepareDraft({ details, files }: ReportUpload): Draft {
    const contentKey = JSON.stringify([details, files]);
    if (this.draft?.contentKey === contentKey) return this.draft;
    this.discardDraft();
    this.onProgress(0);
    this.draft = { contentKey, requestId: randomUUID(), storedFileCount: 0 };
    return this.draft;
  }
}
