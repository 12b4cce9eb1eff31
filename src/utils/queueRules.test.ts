import { findBlockedActionIds } from './queueRules';
import type { PendingAction } from '../types/queue';

function listBlockedIds(failedId: string) {
  const actions = [
    { id: 'upload', recordIds: ['photo-1'] },
    { id: 'createOrder', recordIds: ['order-1'], imageIds: ['photo-1'] },
    { id: 'startOrder', recordIds: ['order-1'] },
    { id: 'submitRound', recordIds: ['round-1'], imageIds: ['photo-1'] },
  ].map((action) => ({ ...action, status: action.id === failedId ? 'failed' : 'pending' }));
  return [...findBlockedActionIds(actions as PendingAction[])];
}

test('a failed upload blocks the actions that refer to its image, and their successors', () => {
  expect(listBlockedIds('upload')).toEqual(['createOrder', 'startOrder', 'submitRound']);
});

test('a failed work order does not block a round that shares its photo', () => {
  expect(listBlockedIds('createOrder')).toEqual(['startOrder']);
});
