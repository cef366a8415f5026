import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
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

/** Returns a function that dismisses the toast early. */
type ShowToast = (toast: Toast) => () => void;

interface VisibleToast {
  toast: Toast | undefined;
  runAction: () => void;
}

const ShowToastContext = createContext<ShowToast | null>(null);
const VisibleToastContext = createContext<VisibleToast | null>(null);

function keepActionToasts(toasts: Toast[]): Toast[] {
  return toasts.filter((toast) => toast.action);
}

function keepPersistentToasts(toasts: Toast[]): Toast[] {
  return toasts.filter((toast) => toast.isPersistent);
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  // The last toast is visible. Earlier ones have an action, such as the Undo of an earlier delete.
  const [toasts, setToasts] = useState<Toast[]>([]);
  const visibleToast = toasts.at(-1);

  const dismissToast = useCallback((toast: Toast | undefined) => {
    setToasts((currentToasts) => currentToasts.filter((otherToast) => otherToast !== toast));
  }, []);

  const showToast = useCallback(
    (toast: Toast) => {
      setToasts((currentToasts) => [...keepActionToasts(currentToasts), toast]);
      return () => dismissToast(toast);
    },
    [dismissToast],
  );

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

  function runAction(): void {
    dismissToast(visibleToast);
    visibleToast?.action?.run();
  }

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={{ toast: visibleToast, runAction }}>
        {children}
      </VisibleToastContext>
    </ShowToastContext>
  );
}

/** Returns `showToast`, whose identity is stable. */
export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext);
}

export function useVisibleToast(): VisibleToast {
  return useRequiredContext(VisibleToastContext);
}
