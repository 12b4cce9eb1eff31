import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { findScannedEquipment } from '../../services/scanLookup';
import { getErrorText, getFailure } from '../../utils/errors';
import { parseScan, type ScanMatch, type ScanTarget } from '../../utils/scan';

export interface ScanOptions {
  findMatches: (target: ScanTarget) => ScanMatch[] | Promise<ScanMatch[]>;
  noMatchMessage: string;
  onMatch: (equipmentId: string) => void;
}

/** A lookup that did not end in exactly one match. */
interface ScanOutcome {
  message: string;
  matches?: ScanMatch[];
}

interface Scan {
  outcome: ScanOutcome | null;
  isSearching: boolean;
  lookUpContent: (content: string) => Promise<void>;
  /** Like `lookUpContent`, but once for a code that stays in the camera's view. */
  handleFrame: (content: string) => void;
}

export function useEquipmentLookup(): ScanOptions['findMatches'] {
  const account = useAccount();
  return (target) => findScannedEquipment(account, target);
}

export function useScan({ findMatches, noMatchMessage, onMatch }: ScanOptions): Scan {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<ScanOutcome | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const lastFrameContent = useRef<string>(null);
  // A lookup is dropped if another has started since, or if the scanner was closed.
  const lookupCount = useRef(0);
  useEffect(() => () => void (lookupCount.current += 1), []);

  async function resolveContent(content: string): Promise<ScanMatch | ScanOutcome> {
    const target = parseScan(content);
    if (!target) return { message: t('scan.foreignCode') };
    try {
      const matches = await findMatches(target);
      if (matches.length > 1) return { message: t('scan.ambiguousCode'), matches };
      return matches[0] ?? { message: noMatchMessage };
    } catch (error) {
      return {
        message: getFailure(error).code === 'network' ? t('scan.notCached') : getErrorText(error),
      };
    }
  }

  async function lookUpContent(content: string): Promise<void> {
    const lookupNumber = ++lookupCount.current;
    setOutcome(null);
    setIsSearching(true);
    const result = await resolveContent(content);
    if (lookupNumber !== lookupCount.current) return;
    setIsSearching(false);
    if ('message' in result) return setOutcome(result);
    // It rejects on a device without a haptic engine.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    onMatch(result.equipment.id);
  }

  function handleFrame(content: string): void {
    if (content === lastFrameContent.current) return;
    lastFrameContent.current = content;
    void lookUpContent(content);
  }

  return { outcome, isSearching, lookUpContent, handleFrame };
}
