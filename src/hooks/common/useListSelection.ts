import { useState } from 'react';

import { useLayout } from './useLayout';

interface ListSelection {
  /** The item to show beside the list: the chosen one, or else the first. None in a narrow window. */
  selectedId: string | undefined;
  selectItem: (id: string) => void;
}

/** Selection for `ListDetailLayout`. `pushDetail` opens the item when there is no room beside. */
export function useListSelection(
  ids: readonly string[] | undefined,
  pushDetail: (id: string) => void,
): ListSelection {
  const { isWide } = useLayout();
  const [selectedId, setSelectedId] = useState<string>();

  // The first item is stored as the selection, so that an item arriving above it cannot replace
  // the detail under the user's finger.
  if (ids?.length && (selectedId === undefined || !ids.includes(selectedId))) setSelectedId(ids[0]);

  return {
    selectedId: isWide && ids?.length ? selectedId : undefined,
    selectItem(id) {
      setSelectedId(id);
      if (!isWide) pushDetail(id);
    },
  };
}
