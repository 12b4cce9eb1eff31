import { create } from 'zustand';

import { getErrorText } from '../utils/errors';

export interface ToastContent {
  message: string;
  kind: 'success' | 'queued' | 'error';
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

export function showToast(message: string, kind: ToastContent['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
