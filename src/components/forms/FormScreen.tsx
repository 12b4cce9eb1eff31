import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { FormikProvider, type FormikContextType, type FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';

import { DiscardDialog, SubmitButton } from './FormControls';
import { useForm, type FormOptions } from '../../hooks/common/useForm';
import { Screen, ScreenScroll } from '../shell';
import type { ScreenHeaderProps } from '../shell/ScreenHeader';

export interface FormContainerProps<Values, Output> extends FormOptions<Values, Output> {
  submitLabel: string;
  /** The fields, or a function of the form for fields that depend on each other. */
  children: ReactNode | ((form: FormikContextType<Values>) => ReactNode);
}

/** A form as a whole screen. Leaving it with unsaved changes asks first, except from `onSubmit`. */
export function FormScreen<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
  submitLabel,
  children,
  ...header
}: FormContainerProps<Values, Output> & ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const form = useForm({ initialValues, schema, onSubmit });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) => setBlockedAction(data.action));

  return (
    <FormikProvider value={form}>
      <Screen {...header} footer={<SubmitButton label={submitLabel} reportsFieldErrors grow />}>
        <ScreenScroll layout="form">
          {typeof children === 'function' ? children(form) : children}
        </ScreenScroll>
      </Screen>
      {blockedAction && (
        <DiscardDialog
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </FormikProvider>
  );
}
