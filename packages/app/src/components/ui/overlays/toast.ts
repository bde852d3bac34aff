import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

interface ToastOptions {
  tone?: "neutral" | "success" | "danger";
  action?: { label: string; onPress: () => void };
}

interface Toast extends ToastOptions {
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a transient message, replacing the current one. An error in a form belongs beside it. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
