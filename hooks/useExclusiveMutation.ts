import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

export interface ExclusiveMutation<Data, Variables> {
  runMutation: (variables: Variables) => void;
  isPending: boolean;
  /** The argument of the run in progress. */
  pendingVariables: Variables | undefined;
  data: Data | undefined;
  error: Error | null;
}

/** A mutation that ignores further calls while it runs, so that a double tap runs it once. */
export function useExclusiveMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
): ExclusiveMutation<Data, Variables> {
  const { mutate, isPending, variables, data, error } = useMutation(options);
  const isRunningRef = useRef(false);

  function runMutation(nextVariables: Variables): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutate(nextVariables, { onSettled: () => (isRunningRef.current = false) });
    }
  }

  return {
    runMutation,
    isPending,
    pendingVariables: isPending ? variables : undefined,
    data,
    error,
  };
}
