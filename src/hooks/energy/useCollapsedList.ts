import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const COLLAPSED_ITEM_COUNT = 8;

interface CollapsedList<Item> {
  visibleItems: readonly Item[];
  /** The button that expands or collapses a long list. */
  toggle: { label: string; onPress: () => void } | undefined;
}

export function useCollapsedList<Item>(items: readonly Item[]): CollapsedList<Item> {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length <= COLLAPSED_ITEM_COUNT) return { visibleItems: items, toggle: undefined };
  return {
    visibleItems: isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT),
    toggle: {
      label: isExpanded ? t('energy.showFewer') : t('energy.showAll', { total: items.length }),
      onPress: () => setIsExpanded(!isExpanded),
    },
  };
}
