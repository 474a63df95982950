import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod/mini';

/** A form from `utils/forms`: its first values, and the schema that reads what is typed. */
export const useTypedForm = <Values extends FieldValues, Result>(form: {
  values: Values;
  schema: z.ZodMiniType<Result, Values>;
}) =>
  useForm<Values, unknown, Result>({
    defaultValues: form.values as DefaultValues<Values>,
    resolver: zodResolver(form.schema),
  });
