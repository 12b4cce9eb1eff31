// The values and rules of the template form and of its check item form.
import { formatDecimalInput } from './numbers';
import { MAX_NUMBER_MAGNITUDE } from './roundAnswers';
import { nameRule, numberRule, shortTextRule, yup } from './validation';
import { i18n } from '../i18n';
import {
  CheckItemType,
  Frequency,
  type CheckItem,
  type EquipmentReference,
  type StaffReference,
  type TemplateCreate,
  type TemplateDetail,
} from '../types/api';

export const MAX_ITEM_COUNT = 50;
export const MAX_UNIT_LENGTH = 20;
const MAX_STOP_COUNT = 200;

export type TemplateValues = Pick<
  TemplateDetail,
  'projectId' | 'name' | 'frequency' | 'assignee' | 'items' | 'equipment'
> & {
  /** The version from which an edit started. */
  version?: number;
};

export type CheckItemValues = Omit<CheckItem, 'min' | 'max'> & { min: string; max: string };

export const templateSchema = yup.object({
  version: yup.number(),
  projectId: yup.string().required(),
  name: nameRule,
  frequency: yup.string().oneOf(Object.values(Frequency)).required(),
  assignee: yup.mixed<StaffReference>().nullable().defined(),
  items: yup
    .array(yup.mixed<CheckItem>().required())
    .min(1, () => i18n.t('inspections.templates.itemsRequired'))
    .required(),
  equipment: yup
    .array(yup.mixed<EquipmentReference>().required())
    .min(1, () => i18n.t('inspections.templates.routeRequired'))
    .max(MAX_STOP_COUNT, ({ max }) => i18n.t('inspections.templates.routeTooLong', { max }))
    .required(),
});

// The limits are hidden for the other types, so text that is left in them must not block the form.
const limitRule = numberRule
  .min(-MAX_NUMBER_MAGNITUDE)
  .max(MAX_NUMBER_MAGNITUDE)
  .when('type', { is: 'number', otherwise: (rule) => rule.transform(() => null) });

export const checkItemSchema = yup.object({
  id: yup.string().required(),
  label: nameRule,
  type: yup.string().oneOf(Object.values(CheckItemType)).required(),
  required: yup.boolean().required(),
  min: limitRule,
  max: limitRule.test({
    message: () => i18n.t('inspections.items.invertedRange'),
    test: (max, context) =>
      !((max ?? Infinity) < (context.resolve(yup.ref<number | null>('min')) ?? -Infinity)),
  }),
  unit: shortTextRule.when('type', { is: 'number', otherwise: (rule) => rule.transform(() => '') }),
  expectedAnswer: yup
    .boolean()
    .nullable()
    .default(null)
    .when('type', { is: 'bool', otherwise: (rule) => rule.transform(() => null) }),
});

export function createTemplateValues(projectId: string): TemplateValues {
  return { projectId, name: '', frequency: 'daily', assignee: null, items: [], equipment: [] };
}

export function getTemplateValues({
  version,
  projectId,
  name,
  frequency,
  assignee,
  items,
  equipment,
}: TemplateDetail): TemplateValues {
  return { version, projectId, name, frequency, assignee, items, equipment };
}

export function buildTemplateBody({
  name,
  frequency,
  assignee,
  items,
  equipment,
}: TemplateValues): Omit<TemplateCreate, 'projectId'> {
  return {
    name,
    frequency,
    items,
    assigneeId: assignee?.userId ?? null,
    equipmentIds: equipment.map(({ id }) => id),
  };
}

export function createCheckItem(id: string): CheckItem {
  return {
    id,
    label: '',
    type: 'bool',
    required: true,
    min: null,
    max: null,
    unit: '',
    expectedAnswer: true,
  };
}

export function getCheckItemValues(item: CheckItem): CheckItemValues {
  return { ...item, min: formatDecimalInput(item.min), max: formatDecimalInput(item.max) };
}

export function moveElement<Element>(
  elements: readonly Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const result = [...elements];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
