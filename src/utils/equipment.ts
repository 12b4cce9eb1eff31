import { i18n } from '../i18n';
import { SystemType } from '../types/api';

export function listSystemOptions(): { value: SystemType; label: string }[] {
  return Object.values(SystemType).map((value) => ({
    value,
    label: i18n.t(`equipment.systems.${value}`),
  }));
}
