import * as api from '../../api';
import { defineAction } from '../actionDefinition';

export const setupActions = {
  createProject: defineAction(api.createProject, 'setup.project.create'),
  updateProject: defineAction(api.updateProject, 'setup.project.edit'),
  deleteProject: defineAction(api.deleteProject, 'setup.project.delete'),
  createBuilding: defineAction(api.createBuilding, 'setup.building.add'),
  updateBuilding: defineAction(api.updateBuilding, 'setup.building.edit'),
  deleteBuilding: defineAction(api.deleteBuilding, 'setup.building.delete'),
  createEquipment: defineAction(api.createEquipment, 'equipment.addEquipment'),
  updateEquipment: defineAction(api.updateEquipment, 'setup.equipment.edit'),
  duplicateEquipment: defineAction(api.duplicateEquipment, 'setup.equipment.duplicate'),
  deleteEquipment: defineAction(api.deleteEquipment, 'setup.equipment.delete'),
  createPoint: defineAction(api.createPoint, 'equipment.addPoint'),
  updatePoint: defineAction(api.updatePoint, 'setup.point.edit'),
  deletePoint: defineAction(api.deletePoint, 'setup.point.delete'),
  updateThresholds: defineAction(api.updatePoint, 'setup.thresholds.edit'),
  applyThresholds: defineAction(api.applyThresholds, 'setup.thresholds.apply'),
  revokeGateway: defineAction(api.revokeGateway, 'setup.gateway.revoke'),
  emailLabels: defineAction(api.emailLabels, 'setup.labels.project.submit'),
};
