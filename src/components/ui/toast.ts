import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  error?: boolean;
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast?: Toast;
  /** Mounted hosts. The last is the topmost layer, and the only one that draws the toast. */
  hosts: readonly string[];
}

export const useToasts = create<ToastState>(() => ({ hosts: [] }));

export function showToast(toast: Toast): void {
  useToasts.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function dismissToast(): void {
  useToasts.setState({ toast: undefined });
}

export function addToastHost(id: string): () => void {
  useToasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => {
    const hosts = useToasts.getState().hosts.filter((host) => host !== id);
    // The last host leaves with its account, and that account's Undo must leave too.
    useToasts.setState(hosts.length > 0 ? { hosts } : { hosts, toast: undefined });
  };
}
