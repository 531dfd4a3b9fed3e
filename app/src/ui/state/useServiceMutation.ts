import { useMutation } from '@tanstack/react-query';

import type { ServiceContext } from '../../services/context';
import { useServiceContext } from './appState';
import { useUiPorts } from './uiPorts';

/** Like `useAction`, for a screen that shows the result or the failure in place of a toast. */
export function useServiceMutation<Result, Input = void>(
  name: string,
  run: (context: ServiceContext, input: Input) => Promise<Result>,
) {
  const context = useServiceContext();
  const { playHaptic } = useUiPorts();
  return useMutation({
    mutationFn: (input: Input) => run(context, input),
    networkMode: 'always',
    gcTime: 0,
    onError(error) {
      context.logError(`${name} failed`, error);
      playHaptic('error');
    },
  });
}
