import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { z } from 'zod';

/**
 * A search form, checked by the same schema as the server's. It starts again from `prefilled`
 * whenever that changes, and shows errors from the first attempt to search.
 */
export function useSearchForm<Query extends FieldValues>(
  schema: z.ZodType<Query, FieldValues>,
  prefilled: Query,
  onSearch: (query: Query) => void,
) {
  const { control, formState, handleSubmit, reset, setValues, trigger } = useForm<Query>({
    resolver: zodResolver(schema) as Resolver<Query>,
    defaultValues: prefilled as DefaultValues<Query>,
  });
  const { errors, isSubmitted } = formState;

  useEffect(() => reset(prefilled), [reset, prefilled]);

  function change(changes: Partial<Query>) {
    setValues(changes);
    if (isSubmitted) void trigger();
  }

  return {
    values: useWatch({ control }) as Query,
    errors,
    change,
    search: () => void handleSubmit(onSearch)(),
  };
}
