import { setupActions } from '../../services/queue/actions/setup';
import { useUnsentActions, type UnsentAction } from '../queue/useUnsentActions';

export function useUnsentSetupActions(): UnsentAction[] {
  return useUnsentActions().filter(({ action }) => action.kind in setupActions);
}
