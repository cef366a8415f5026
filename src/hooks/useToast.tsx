import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 5_000;
const ACTION_TOAST_DURATION_MS = 8_000;

interface Toast {
  message: string;
  action?: { label: string; run: () => void };
  /** Stays until its action is run. */
  isPersistent?: boolean;
}

interface ToastState {
  /** The last toast is visible. Earlier ones have an action that the user can still reach. */
  toasts: Toast[];
  setToasts: Dispatch<SetStateAction<Toast[]>>;
  /** The last outlet to mount is the topmost screen or sheet. */
  outletIds: string[];
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

function keepActionToasts(toasts: Toast[]): Toast[] {
  return toasts.filter((toast) => toast.action);
}

function keepPersistentToasts(toasts: Toast[]): Toast[] {
  return toasts.filter((toast) => toast.isPersistent);
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const visibleToast = toasts.at(-1);

  const showToast = useCallback((toast: Toast) => {
    setToasts((earlierToasts) => [...keepActionToasts(earlierToasts), toast]);
  }, []);

  useEffect(() => {
    if (!visibleToast) return;
    const { message, action, isPersistent } = visibleToast;
    AccessibilityInfo.announceForAccessibility(
      action ? `${message}. ${action.label} is available.` : message,
    );
    if (isPersistent) return;
    const timer = action
      ? setTimeout(() => setToasts(keepPersistentToasts), ACTION_TOAST_DURATION_MS)
      : setTimeout(() => setToasts(keepActionToasts), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visibleToast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastStateContext value={{ toasts, setToasts, outletIds, setOutletIds }}>
        {children}
      </ToastStateContext>
    </ShowToastContext>
  );
}

/** Returns `showToast`, whose identity is stable. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext);
}

/** Registers an outlet. Only the topmost outlet receives the toast. */
export function useToastOutlet(): { toast: Toast | undefined; runAction: () => void } {
  const { toasts, setToasts, outletIds, setOutletIds } = useRequiredContext(ToastStateContext);
  const outletId = useId();
  const toast = outletIds.at(-1) === outletId ? toasts.at(-1) : undefined;

  useEffect(() => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);

  function runAction(): void {
    setToasts((currentToasts) => currentToasts.filter((other) => other !== toast));
    toast?.action?.run();
  }

  return { toast, runAction };
}
