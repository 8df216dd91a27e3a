import { create } from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

interface FeedbackState {
  toast: { id: number; text: string } | null;
  confirmation: Confirmation | null;
}

export const useFeedbackStore = create<FeedbackState>()(() => ({
  toast: null,
  confirmation: null,
}));

export function showToast(text: string): void {
  useFeedbackStore.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, text } }));
}

/** Asks before a destructive action. */
export function requestConfirmation(confirmation: Confirmation): void {
  useFeedbackStore.setState({ confirmation });
}
