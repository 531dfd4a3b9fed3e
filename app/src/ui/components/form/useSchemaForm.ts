import { evaluate, revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { z } from 'zod';

export type FieldError = { fieldName: string; message: string };

export type Validation<Output> =
  { output: Output; firstError?: undefined } | { output?: undefined; firstError: FieldError };

export type SchemaForm<Schema extends z.ZodType> = ReturnType<
  typeof useSchemaForm<z.input<Schema>, z.output<Schema>>
>;

/** A form that shows the errors of `schema` from the first `validateForm` on. */
export function useSchemaForm<Values, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: Values,
) {
  const [savedValues, setSavedValues] = useState(initialValues);
  const form = useForm({
    defaultValues: savedValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ formApi }) => formApi.parseValuesWithSchema(schema) },
  });
  const values = useSelector(form.store, (state) => state.values);

  async function validateForm(): Promise<Validation<Output>> {
    await form.handleSubmit();
    // The form keeps the text as typed, so the normalized values need a parse of their own.
    const result = schema.safeParse(form.state.values);
    if (result.success) {
      return { output: result.data };
    }
    const { path = [], message = '' } = result.error.issues[0] ?? {};
    return { firstError: { fieldName: z.core.toDotPath(path), message } };
  }

  /** Shows `nextValues` as the saved state. Without an argument it discards the edits. */
  function resetForm(nextValues = savedValues): void {
    setSavedValues(nextValues);
    form.reset(nextValues);
  }

  return {
    Field: form.Field,
    values,
    savedValues,
    hasChanges: !evaluate(values, savedValues),
    validateForm,
    resetForm,
  };
}
