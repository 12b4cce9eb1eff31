import { formatFlag } from './roundFlags';
import { formatAnswer } from './roundText';
import { joinDetails } from './text';
import { i18n } from '../i18n';
import type { WorkOrderDetail, WorkOrderRead } from '../types/api';

export function formatOrderName({ number, title }: WorkOrderRead): string {
  return joinDetails(number, title);
}

/** Formats the answer in a round from which an order was raised. */
export function formatSourceAnswer({ item, itemId, answer }: WorkOrderDetail): string | undefined {
  // The answer to a photo item is an image id. A queued order has its `itemId` but no `item`.
  if (answer === null || item?.type === 'photo' || (itemId !== null && !item)) return item?.label;
  return item
    ? formatFlag({ item, answer })
    : joinDetails(formatFlag({ answer }), formatAnswer(answer));
}

/** Formats `totalSec` as `HH:MM:SS`. The hours can exceed 24. */
export function formatTimer(totalSec: number): string {
  return [Math.floor(totalSec / 3600), Math.floor(totalSec / 60) % 60, totalSec % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function formatWorkCounts(counts: { orderCount: number; roundCount: number }): string {
  return joinDetails(
    i18n.t('workOrders.myWork.orderCount', { count: counts.orderCount }),
    i18n.t('workOrders.myWork.roundCount', { count: counts.roundCount }),
  );
}
