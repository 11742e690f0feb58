import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type {
  CallableInput,
  CallableName,
  CallableResult,
} from '../../../contracts/callables';
import { useCloseScreen } from './useAppNavigation';
import { useServices } from './useEnvironment';

export function useCallable<Name extends CallableName>(
  name: Name,
  options?: Pick<
    UseMutationOptions<CallableResult<Name>, Error, CallableInput<Name>>,
    'onSuccess' | 'onError'
  >,
) {
  const { backend } = useServices();
  return useMutation({
    ...options,
    mutationFn: (input: CallableInput<Name>) =>
      backend.callFunction(name, input),
  });
}

/** A call that closes its screen on success. */
export function useClosingCallable<Name extends CallableName>(name: Name) {
  return useCallable(name, { onSuccess: useCloseScreen() });
}
