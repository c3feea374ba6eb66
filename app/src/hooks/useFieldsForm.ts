import {
  objectSchema,
  PLAIN_WORDS,
  type Bag,
  type Fields,
} from '@site-records/domain';
import { setIn, useFormik, type FormikErrors } from 'formik';
import { useEffect, useMemo, useRef, useState } from 'react';
import { messageOf } from '../infrastructure/api/serverApi';
import { tellError } from './useAction';

export interface FormOptions<Values> {
  /** Declared in the domain, such as a record type's. The form checks those that `initial` names. */
  fields: Fields;
  initial: Values;
  onSubmit(values: Values): Promise<unknown>;
}

const trimmed = <Values extends Bag>(values: Values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.trim() : value,
    ]),
  ) as Values;

/** A Formik form that is validated by the same field declarations as the server uses. */
export function useFieldsForm<Values extends Bag>({
  fields,
  initial,
  onSubmit,
}: FormOptions<Values>) {
  const schema = useMemo(() => objectSchema(fields), [fields]);
  const [failure, setFailure] = useState<string | null>(null);
  const open = useRef(true);
  useEffect(() => () => void (open.current = false), []);

  function validate(values: Values): FormikErrors<Values> {
    const { error } = schema.validate(trimmed(values), {
      ...PLAIN_WORDS,
      abortEarly: false,
      allowUnknown: true,
    });
    return (error?.details ?? [])
      .filter(({ path }) => String(path[0]) in values)
      .reduceRight(
        (errors, { path, message, context }) =>
          setIn(
            errors,
            path.join('.'),
            context?.value === null || context?.value === ''
              ? `${context.label} is required`
              : message,
          ),
        {},
      );
  }

  const formik = useFormik({
    initialValues: initial,
    validate,
    async onSubmit(values) {
      setFailure(null);
      await onSubmit(trimmed(values)).catch(error =>
        open.current ? setFailure(messageOf(error)) : tellError(error),
      );
    },
  });

  return {
    fields,
    values: formik.values,
    /** Empty until the first try to submit. */
    errors:
      formik.submitCount > 0 ? formik.errors : ({} as FormikErrors<Values>),
    tried: formik.submitCount > 0,
    /** Why the last submit failed, though the fields were valid. It goes once the user changes something. */
    failure,
    clearFailure: () => setFailure(null),
    busy: formik.isSubmitting,
    set(path: string, value: unknown) {
      setFailure(null);
      void formik.setFieldValue(path, value);
    },
    setAll: (values: Values) => void formik.setValues(values),
    submit: () => void (formik.isSubmitting || formik.submitForm()),
  };
}

export type FieldsForm<Values extends Bag = Bag> = ReturnType<
  typeof useFieldsForm<Values>
>;
