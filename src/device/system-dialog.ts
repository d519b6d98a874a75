let openDialogCount = 0;

/**
 * Runs an operation that shows a picker, share sheet or permission prompt. Android reports the app
 * as in the background meanwhile, and the app lock must tell that apart from leaving the app.
 */
export async function runSystemDialog<Result>(showDialog: () => Promise<Result>): Promise<Result> {
  openDialogCount += 1;
  try {
    return await showDialog();
  } finally {
    openDialogCount -= 1;
  }
}

export function isSystemDialogOpen(): boolean {
  return openDialogCount > 0;
}
