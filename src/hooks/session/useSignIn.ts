import { useDeviceServices } from '../../context/DeviceServicesContext';
import {
  requestSignInCode,
  signInWithCode,
  signInWithPassword,
} from '../../services/session/authentication';
import { useSessionStore } from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';

interface SignIn {
  initialServerUrl: string;
  hasSessionExpired: boolean;
  signInWithPassword: typeof signInWithPassword;
  requestSignInCode: typeof requestSignInCode;
  signInWithCode: typeof signInWithCode;
}

export function useSignIn(): SignIn {
  const { defaultServerUrl = '' } = useDeviceServices();
  const lastServerUrl = useSettingsStore((settings) => settings.lastServerUrl);
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  return {
    initialServerUrl: lastServerUrl ?? defaultServerUrl,
    hasSessionExpired,
    signInWithPassword,
    requestSignInCode,
    signInWithCode,
  };
}
