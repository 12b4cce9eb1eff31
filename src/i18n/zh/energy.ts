import type * as en from '../en/energy';
import type { Translation } from '../translation';

export const energy: Translation<typeof en.energy> = {};

export const energyErrors: Translation<typeof en.energyErrors> = {};
