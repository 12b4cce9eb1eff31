import { END_OF_DAY } from './dueDates';
import { convertToInstant, formatTime, getLocalDate } from './time';
import { longTextRule, yup } from './validation';
import { WorkOrderPriority, type WorkOrderRead } from '../types/api';

export const MAX_TITLE_LENGTH = 300;

/** The fields that can be set at creation and edited later. */
export type EditableFields = Pick<WorkOrderRead, 'title' | 'description' | 'priority' | 'dueAt'>;

export const editableFieldsSchema = yup.object({
  title: longTextRule.max(MAX_TITLE_LENGTH).required(),
  description: longTextRule,
  priority: yup.string().oneOf(Object.values(WorkOrderPriority)).required(),
  dueDate: yup.string().default(''),
  dueTime: yup.string().default(''),
});

type FormValues = yup.InferType<typeof editableFieldsSchema>;

export function convertToFormValues(
  { title = '', description = '', priority = 'normal', dueAt }: Partial<EditableFields>,
  timeZone: string,
): FormValues {
  const dueDate = dueAt ? getLocalDate(dueAt, timeZone) : '';
  const dueTime = dueAt ? formatTime(dueAt, timeZone) : '';
  return { title, description, priority, dueDate, dueTime };
}

export function convertToEditableFields(
  { title, description, priority, dueDate, dueTime }: FormValues,
  timeZone: string,
): EditableFields {
  const dueAt = dueDate ? convertToInstant(dueDate, dueTime || END_OF_DAY, timeZone) : null;
  return { title, description, priority, dueAt };
}
