import {
  useMutation,
  useQueryClient,
  type MutationKey,
  type UseMutationOptions,
} from '@tanstack/react-query';

/** A mutation that ignores calls while it runs, including a second tap that beats the redraw. */
export function useSingleMutation<Result, Input>(
  options: UseMutationOptions<Result, Error, Input> & { mutationKey: MutationKey },
) {
  const queryClient = useQueryClient();
  const mutation = useMutation(options);
  const mutate: typeof mutation.mutate = (...args) => {
    if (!queryClient.isMutating({ mutationKey: options.mutationKey })) mutation.mutate(...args);
  };
  return { ...mutation, mutate };
}
