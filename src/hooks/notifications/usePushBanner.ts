import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDeviceServices } from '../../context/DeviceServicesContext';
import type { PushMessage } from '../../types/deviceServices';
import { SECOND_MS } from '../../utils/time';

const DISPLAY_DURATION_MS = 8 * SECOND_MS;

interface PushBannerState {
  /** The latest push, until it is opened, dismissed or timed out. */
  message: PushMessage | null;
  openMessage: (message: PushMessage) => void;
  dismissMessage: () => void;
}

export function usePushBanner(): PushBannerState {
  const { push } = useDeviceServices();
  const navigation = useNavigation();
  const [message, setMessage] = useState<PushMessage | null>(null);

  const openMessage = useCallback(
    ({ alarmId }: PushMessage) => {
      setMessage(null);
      // `navigate` would replace the alarm of an open detail, under a note that is being typed.
      navigation.dispatch(StackActions.push('AlarmDetail', { alarmId }));
    },
    [navigation],
  );

  useEffect(() => push.onReceive(setMessage), [push]);
  useEffect(() => push.onOpen(openMessage), [push, openMessage]);
  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(`${message.title}\n${message.body}`);
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return { message, openMessage, dismissMessage: () => setMessage(null) };
}
