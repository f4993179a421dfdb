import { toNestErrors } from '@hookform/resolvers';
import { problemsOf } from '@mendshift/contract/core';
import { useState } from 'react';
import {
  useForm as useHookForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from '@/locales';
import type { ApiError } from '@/services/api/errors';
import { attempt, showError } from '@/services/feedback';

export interface FormOptions<Input extends FieldValues, Output> {
  /** Usually a contract route's `body`, so that form and server agree. */
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  onSubmit: (values: Output) => Promise<unknown>;
  /** Return true once the refusal is shown. Otherwise it goes beside its fields, or in a toast. */
  onRefusal?: (refusal: ApiError) => boolean;
  /** The field that shows a refusal which names none. */
  refusalField?: NoInfer<Path<Input>>;
}

interface Focusable {
  focus: () => void;
}

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  ref: (input: Focusable | null) => void;
}

export interface Form<
  Input extends FieldValues,
  Output = unknown,
> extends UseFormReturn<Input, unknown, Output> {
  /** Props to spread on one of the kit's fields. */
  field: <Name extends Path<Input>>(
    name: Name,
  ) => FieldProps<PathValue<Input, Name>>;
  submit: () => void;
  values: Input;
  isSubmitting: boolean;
  /** True while leaving would lose something typed. */
  isUnsaved: boolean;
}

export function useForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  onRefusal,
  refusalField,
}: FormOptions<Input, Output>): Form<Input, Output> {
  const form = useHookForm<Input, unknown, Output>({
    defaultValues,
    resolver: resolverFor(schema),
  });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;
  const [inputs] = useState(() => new Map<Path<Input>, Focusable | null>());
  useWatch({ control: form.control });

  /** The faulty field may be off screen: bring it into view, or at least say that there is one. */
  function pointAtError(hasError: (name: Path<Input>) => boolean): void {
    const input = [...inputs].find(
      ([name, mounted]) => mounted && hasError(name),
    )?.[1];
    if (input) input.focus();
    else showError(i18n.t('refusals.invalid'));
  }

  function showRefusal(refusal: ApiError): boolean {
    if (onRefusal?.(refusal)) return true;
    const fields =
      refusal.fields ??
      (refusalField === undefined
        ? undefined
        : { [refusalField]: refusal.message });
    if (!fields) return false;
    for (const [name, message] of Object.entries(fields))
      form.setError(name as Path<Input>, { message });
    pointAtError((name) => name in fields);
    return true;
  }

  async function save(values: Output): Promise<void> {
    await onSubmit(values);
    form.reset(form.getValues());
  }

  function submit(): void {
    if (isSubmitting) return;
    const run = form.handleSubmit(save, () =>
      pointAtError((name) => form.getFieldState(name).invalid),
    );
    void attempt(run, showRefusal);
  }

  return {
    ...form,
    submit,
    values: form.getValues(),
    isSubmitting,
    isUnsaved: isDirty && !isSubmitting,
    field: (name) => ({
      value: form.getValues(name),
      onChange: (value) =>
        form.setValue(name, value, {
          shouldDirty: true,
          shouldValidate: isSubmitted,
        }),
      error: form.getFieldState(name, form.formState).error?.message,
      ref: (input) => void inputs.set(name, input),
    }),
  };
}

function resolverFor<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const parsed = schema.safeParse(values);
    if (parsed.success) return { values: parsed.data, errors: {} };

    const errors = Object.entries(problemsOf(parsed.error)).map(
      ([path, { code, values: replace }]) =>
        [
          path || 'form',
          { type: code, message: i18n.t(`problems.${code}`, { replace }) },
        ] as const,
    );
    return {
      values: {},
      errors: toNestErrors(Object.fromEntries(errors), options),
    };
  };
}
