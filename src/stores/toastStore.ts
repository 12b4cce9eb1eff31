import { create } from 'zustand';

import { getErrorText } from '../utils/errors';

interface Toast {
  message: string;
  kind: 'success' | 'queued' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
