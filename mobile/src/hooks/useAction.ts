import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { describeError } from '../services/errors';

export interface Action<Input> {
  /** Does nothing while the previous run is in progress. */
  run(input: Input): void;
  isRunning: boolean;
}

/** Wraps what a button does, and shows a failure as a toast. */
export function useAction<Input = void>(
  operation: (input: Input) => Promise<unknown>,
  failureMessage?: string,
): Action<Input> {
  const { toastStore } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => operation(input),
    onError: (error) => toastStore.showToast(describeError(error, failureMessage), 'error'),
  });
  return {
    run(input) {
      if (!isPending) mutate(input);
    },
    isRunning: isPending,
  };
}
