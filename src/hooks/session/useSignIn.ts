import { useDeviceServices } from '../../context/DeviceServicesContext';
import {
  requestSignInCode,
  signInWithCode,
  signInWithPassword,
} from '../../services/session/authentication';
import { useSessionStore } from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { AppError } from '../../utils/errors';

interface SignIn {
  initialServerUrl: string;
  hasSessionExpired: boolean;
  signInWithPassword: typeof signInWithPassword;
  requestSignInCode: typeof requestSignInCode;
  signInWithCode: typeof signInWithCode;
}

export function useSignIn(): SignIn {
  const { defaultServerUrl = '', allowsHttp } = useDeviceServices();
  const lastServerUrl = useSettingsStore((settings) => settings.lastServerUrl);
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);

  // A release on Android blocks plain HTTP without a reason, and iOS permits it on a local network.
  function validateScheme(serverUrl: string): string {
    if (!allowsHttp && serverUrl.startsWith('http:')) throw new AppError('https_required');
    return serverUrl;
  }

  return {
    initialServerUrl: lastServerUrl ?? defaultServerUrl,
    hasSessionExpired,
    signInWithPassword: async (serverUrl, body) =>
      signInWithPassword(validateScheme(serverUrl), body),
    requestSignInCode: async (serverUrl, email) =>
      requestSignInCode(validateScheme(serverUrl), email),
    signInWithCode,
  };
}
