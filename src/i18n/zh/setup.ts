import type * as en from '../en/setup';
import type { Translation } from '../translation';

export const setup: Translation<typeof en.setup> = {};

export const setupErrors: Translation<typeof en.setupErrors> = {};
