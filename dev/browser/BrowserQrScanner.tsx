import { useEffect, type ReactNode } from 'react';

import type { QrScannerProps } from '../../src/types/deviceServices';

/** Shows no camera. While it is mounted, `scanQrCode(content)` in the console acts as a scan. */
export function BrowserQrScanner({ onScan }: QrScannerProps): ReactNode {
  useEffect(() => {
    Object.assign(window, { scanQrCode: onScan });
    return () => void Reflect.deleteProperty(window, 'scanQrCode');
  }, [onScan]);
  return null;
}
