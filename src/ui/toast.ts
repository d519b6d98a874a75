import { create } from 'zustand';

import type { Action } from './action';

interface Toast {
  message: string;
  isError?: boolean;
  action?: Action;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast`, replacing the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
