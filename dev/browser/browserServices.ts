import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserQrScanner } from './BrowserQrScanner';
import { i18n } from '../../src/i18n';
import { showToast } from '../../src/stores/toastStore';
import type { DeviceServices } from '../../src/types/deviceServices';
import { FakePushService } from '../FakePushService';

const TOKEN_KEY = 'accessToken';

export function createBrowserServices(): DeviceServices {
  // The page's language selects the Simplified Chinese forms of shared characters.
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language === 'zh' ? 'zh-CN' : language;
  });
  const push = new FakePushService();
  // For the browser console and the end-to-end tests.
  Object.assign(window, { fakePush: push });

  return {
    tokenStorage: {
      loadToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
      saveToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
      deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
    },
    push,
    DatePicker: BrowserDatePicker,
    QrScanner: BrowserQrScanner,
    createUploadPart: async (dataUri) => (await fetch(dataUri)).blob(),
    openSystemSettings: () =>
      Promise.resolve(showToast('On a device, this opens the system settings.')),
  };
}
