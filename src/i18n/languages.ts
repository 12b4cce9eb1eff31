import type { Language } from '../types/api';

/** Each language is named in itself, so that it can be found from any other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'zh', label: '中文' },
  { value: 'en', label: 'English' },
];
