import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

/** A mutation whose `run` does nothing while the last one is still under way, even in the same frame. */
export function useAction<Result, Input = void>(options: UseMutationOptions<Result, Error, Input>) {
  const { mutate, mutateAsync, ...state } = useMutation(options);
  const isRunning = useRef(false);
  const run = (input: Input) => {
    if (isRunning.current) return;
    isRunning.current = true;
    const finish = () => void (isRunning.current = false);
    mutateAsync(input).then(finish, finish);
  };
  return { ...state, run };
}
