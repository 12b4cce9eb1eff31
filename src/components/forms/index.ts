export * from './ChoiceFields';
export * from './DateField';
export * from './Field';
export * from './FormControls';
export * from './FormDialog';
export * from './FormScreen';
export * from './FormSection';
export * from './TextFields';
