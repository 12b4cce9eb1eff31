import { inviteStaff, resendInvitation, updateProfile, updateStaff } from '../../api';
import { defineAction } from '../actionDefinition';

export const staffActions = {
  inviteStaff: defineAction(inviteStaff, 'staff.inviteTitle'),
  resendInvitation: defineAction(resendInvitation, 'staff.resendInvitation'),
  updateStaff: defineAction(updateStaff, 'staff.editTitle'),
  updatePushPreferences: defineAction(updateProfile, 'notifications.updateAction'),
};
