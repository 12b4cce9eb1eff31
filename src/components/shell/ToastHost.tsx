import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import { useSessionStore } from '../../stores/sessionStore';
import { hideToast, useToastStore } from '../../stores/toastStore';
import { sizes } from '../../theme';
import { Toast } from '../ui';

const DURATIONS_MS = { success: 2500, queued: 3500, error: 6000 };

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const isSignedIn = useSessionStore((state) => Boolean(state.session));
  const hasRail = useLayout().isTablet && isSignedIn;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return toast && <Toast {...toast} style={hasRail && { marginLeft: sizes.rail }} />;
}
