import {
  createEnergyCorrection,
  createEnergyRate,
  deleteEnergyRate,
  revertEnergyCorrection,
  setOpeningHours,
} from '../../api';
import { defineAction } from '../actionDefinition';

export const energyActions = {
  createEnergyCorrection: defineAction(createEnergyCorrection, 'energy.corrections.add'),
  revertEnergyCorrection: defineAction(revertEnergyCorrection, 'energy.actions.revertCorrection'),
  createEnergyRate: defineAction(createEnergyRate, 'energy.actions.createRate'),
  deleteEnergyRate: defineAction(deleteEnergyRate, 'energy.actions.deleteRate'),
  setOpeningHours: defineAction(setOpeningHours, 'energy.actions.setOpeningHours'),
};
