import { useMemo } from 'react';

import { useOfflineWorkOrders } from './useLocalWorkOrders';
import type { QueryState } from '../../types/queries';
import { buildAgenda, type AgendaItem } from '../../utils/workOrderAgenda';
import { isFinished, type LocalWorkOrder } from '../../utils/workOrders';
import { useMyRounds } from '../inspections/useMyRounds';
import { useProfile } from '../session/useProfile';

export interface MyAgenda {
  runningOrders: LocalWorkOrder[];
  nextItems: AgendaItem[];
  claimableItems: AgendaItem[];
  /** The counts leave out finished work that waits to be sent. */
  orderCount: number;
  roundCount: number;
}

/** Returns the user's work orders and rounds as their queued actions leave them. */
export function useMyAgenda(): QueryState<MyAgenda> {
  const { userId } = useProfile();
  const orders = useOfflineWorkOrders();
  const { data: myRounds, error, refetch } = useMyRounds();

  const data = useMemo(() => {
    if (!myRounds && orders.length === 0) return undefined;
    const { rounds = [], claimableRounds = [] } = myRounds ?? {};
    const ownOrders = orders.filter(
      (order) => order.assigneeId === userId && (!isFinished(order) || order.isPending),
    );
    const nextOrders = ownOrders.filter(({ state }) => state !== 'in_progress');
    const claimableOrders = orders.filter(({ state }) => state === 'open');
    return {
      runningOrders: ownOrders.filter(({ state }) => state === 'in_progress'),
      nextItems: buildAgenda(nextOrders, rounds),
      claimableItems: buildAgenda(claimableOrders, claimableRounds),
      orderCount: ownOrders.filter((order) => !isFinished(order)).length,
      roundCount: rounds.filter(({ state }) => state !== 'submitted').length,
    };
  }, [myRounds, orders, userId]);

  return { data, error, refetch };
}
