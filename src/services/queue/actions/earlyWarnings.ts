import { dismissEarlyWarning } from '../../api';
import { defineAction } from '../actionDefinition';

export const earlyWarningActions = {
  dismissEarlyWarning: defineAction(dismissEarlyWarning, 'earlyWarnings.actions.dismiss'),
};
