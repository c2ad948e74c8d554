import { create } from 'zustand';

import type { Tone } from '@/lib/theme';

export interface Toast {
  message: string;
  tone?: Tone;
  onPress?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
