import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavePosition } from './useSavePosition';
import type { EquipmentRead } from '../../types/api';
import { getErrorText } from '../../utils/errors';
import type { PlanPosition } from '../../utils/floorPlanGeometry';
import { getPlanPosition } from '../../utils/floorPlans';

interface PositionDraft {
  /** The tapped position, or else the saved one. */
  position: PlanPosition | undefined;
  isDirty: boolean;
  isSaving: boolean;
  /** Why the last save was refused. */
  errorText: string | undefined;
  setPosition: (position: PlanPosition) => void;
  saveDraft: () => Promise<void>;
  removePosition: () => Promise<void>;
}

export function usePositionDraft(equipment: EquipmentRead, onSaved: () => void): PositionDraft {
  const { t } = useTranslation();
  const savePosition = useSavePosition();
  // `version` is that at the first tap, so that a change by someone else since then is a conflict.
  const [draft, setDraft] = useState<{ position: PlanPosition; version: number }>();
  const [isSaving, setIsSaving] = useState(false);
  const [errorText, setErrorText] = useState<string>();

  return {
    position: draft?.position ?? getPlanPosition(equipment),
    isDirty: draft !== undefined,
    isSaving,
    errorText,
    setPosition(position) {
      if (!isSaving) setDraft({ position, version: draft?.version ?? equipment.version });
    },
    async saveDraft() {
      if (!draft) return;
      const { position, version } = draft;
      setIsSaving(true);
      setErrorText(undefined);
      try {
        await savePosition({ ...equipment, version }, position, t('location.position.saved'));
        setDraft(undefined);
        onSaved();
      } catch (error) {
        setErrorText(getErrorText(error));
      }
      setIsSaving(false);
    },
    async removePosition() {
      await savePosition(equipment, undefined, t('location.position.removed'));
      setDraft(undefined);
      setErrorText(undefined);
    },
  };
}
