import { emailMonthlyReport } from '../../api';
import { defineAction } from '../actionDefinition';

export const reportActions = {
  emailMonthlyReport: defineAction(emailMonthlyReport, 'reports.emailAction'),
};
