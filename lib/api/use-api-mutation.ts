import { type MutateOptions, useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

/** `useMutation` whose `mutate` does nothing while a call is running, so a double tap acts once. */
export function useApiMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
) {
  const { mutateAsync, data, error, isPending, isSuccess, variables, reset } = useMutation(options);
  const isRunning = useRef(false);

  function mutate(input: Variables, callbacks?: MutateOptions<Result, Error, Variables>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutateAsync(input, callbacks)
      // The failure reaches the caller through `error` and `onError`.
      .catch(() => undefined)
      .finally(() => {
        isRunning.current = false;
      });
  }

  return { mutate, data, error, isPending, isSuccess, variables, reset };
}
