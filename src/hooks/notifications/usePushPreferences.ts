import { useQuery } from '@tanstack/react-query';
import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';

import { getProfileOptions } from '../../services/api';
import { showErrorToast } from '../../stores/toastStore';
import { useUnreflectedActions, useWrites } from '../queue/useQueue';
import { useProfile } from '../session/useProfile';

export const PUSH_PREFERENCE_NAMES = ['isAlarmPushEnabled', 'isOfflinePushEnabled'] as const;

type PreferenceName = (typeof PUSH_PREFERENCE_NAMES)[number];
type Preferences = Record<PreferenceName, boolean>;

interface PushPreferences {
  preferences: Preferences;
  isPending: boolean;
  setPreference: (name: PreferenceName, isEnabled: boolean) => void;
}

function applyChange(preferences: Preferences, change: Partial<Preferences>): Preferences {
  return { ...preferences, ...change };
}

export function usePushPreferences(): PushPreferences {
  const { t } = useTranslation();
  const { enqueueAction } = useWrites();
  const profile = useProfile();
  const { data, dataUpdatedAt } = useQuery(getProfileOptions());
  const actions = useUnreflectedActions(dataUpdatedAt).filter(
    (action) => action.kind === 'updatePushPreferences',
  );
  // Without the optimistic value, a native switch would revert until its action is on disk.
  const [preferences, showChange] = useOptimistic(
    actions.map(({ payload }) => payload.body).reduce<Preferences>(applyChange, data ?? profile),
    applyChange,
  );

  function setPreference(name: PreferenceName, isEnabled: boolean): void {
    const body = { [name]: isEnabled };
    startTransition(async () => {
      showChange(body);
      await enqueueAction({
        kind: 'updatePushPreferences',
        payload: { body },
        subject: t(`notifications.preferences.${name}.label`),
        recordIds: [name],
      }).catch(showErrorToast);
    });
  }

  return {
    preferences,
    isPending: actions.some(({ status }) => status === 'pending'),
    setPreference,
  };
}
