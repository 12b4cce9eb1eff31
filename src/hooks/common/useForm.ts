import {
  getIn,
  useFormik,
  type FormikContextType,
  type FormikHelpers,
  type FormikValues,
} from 'formik';
import { useEffect, useRef } from 'react';
import type { Schema } from 'yup';

import { showErrorToast } from '../../stores/toastStore';
import { AppError, getErrorText, getFieldErrorText } from '../../utils/errors';

export interface FormOptions<Values, Output> {
  /** The values as the fields hold them; a `NumberField` holds text. */
  initialValues: Values;
  schema: Schema<Output>;
  /** Receives the values as `schema` casts them. If it rejects, the form shows why. */
  onSubmit: (output: Output) => unknown;
}

/** Formik with a Yup schema. A refusal that names no field of the form is put in `status`. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): FormikContextType<Values> {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  return useFormik({
    initialValues,
    validationSchema: schema,
    // Values are validated on change; validating on blur too would erase the server's errors.
    validateOnBlur: false,
    async onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      try {
        await onSubmit(schema.cast(values));
      } catch (error) {
        // The user can leave a form while it waits for the server.
        if (isMounted.current) showRefusal(error, values, helpers);
        else showErrorToast(error);
      }
    },
  });
}

function showRefusal<Values>(error: unknown, values: Values, helpers: FormikHelpers<Values>): void {
  const fieldErrors =
    error instanceof AppError
      ? error.fieldErrors.filter(({ field }) => getIn(values, field) !== undefined)
      : [];
  fieldErrors.forEach((fieldError) =>
    helpers.setFieldError(fieldError.field, getFieldErrorText(fieldError)),
  );
  if (fieldErrors.length === 0) helpers.setStatus(getErrorText(error));
}
