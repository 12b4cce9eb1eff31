import type { Answer } from './roundAnswers';
import { formatAnswer, formatExpectation } from './roundText';
import { joinDetails } from './text';
import { i18n } from '../i18n';
import type { CheckItem, EquipmentReference, RoundDetail } from '../types/api';
import type { WorkOrderFormParams } from '../types/workOrderForm';

/** A flagged answer, or an unreachable stop, which has no item and its reason as the answer. */
export interface RoundFlag {
  equipment: EquipmentReference;
  item?: CheckItem;
  answer: Answer;
  /** All photos of the stop. */
  photos: string[];
}

/** Returns the flags of a submitted round, in route order. */
export function listFlags({ stops, items, results }: RoundDetail): RoundFlag[] {
  return stops
    .filter(({ flagCount }) => flagCount > 0)
    .flatMap(({ equipment, unreachableReason }) => {
      const stopResults = results.filter(({ equipmentId }) => equipmentId === equipment.id);
      const photos = stopResults.flatMap((result) => result.photos);
      const flags: RoundFlag[] = stopResults
        .filter(({ flagged }) => flagged)
        .map(({ itemId, value }) => ({
          equipment,
          item: items.find(({ id }) => id === itemId),
          answer: value,
          photos,
        }));
      return unreachableReason === null
        ? flags
        : [{ equipment, answer: unreachableReason, photos }, ...flags];
    });
}

export function formatFlag({ item, answer }: Pick<RoundFlag, 'item' | 'answer'>): string {
  if (!item) return i18n.t('inspections.unreachable.status');
  // A label that ends in a question mark needs no colon.
  const key = /[?？]$/.test(item.label)
    ? 'inspections.flags.questionAnswer'
    : 'inspections.flags.labelAnswer';
  return i18n.t(key, { label: item.label, answer: formatAnswer(answer, item.unit) });
}

/** Returns the rule that the answer breaks, or the reason why the stop was not reached. */
export function formatFlagReason({ item, answer }: RoundFlag): string | undefined {
  return item ? formatExpectation(item) : formatAnswer(answer);
}

export function buildWorkOrderParams(round: RoundDetail, flag: RoundFlag): WorkOrderFormParams {
  const { equipment, item, answer, photos } = flag;
  return {
    projectId: round.projectId,
    equipment,
    title: formatFlag(flag),
    description: joinDetails(round.name, formatFlagReason(flag)),
    flaggedAnswer: { roundId: round.id, itemId: item?.id, answer, photos },
  };
}
