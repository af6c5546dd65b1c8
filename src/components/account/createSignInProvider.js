import { useMutation } from '@tanstack/react-query';

const FAILURE_MESSAGE = 'That sign-in didn’t work. Try again, or use your e-mail address.';

/**
 * Returns an entry of `services.signInProviders`.
 * @param {{id: string, Button: Function, requestCredentials: () => Promise<object | null>}} options
 */
export function createSignInProvider({ id, Button, requestCredentials }) {
  function SignInButton({ isDisabled, onCredentials }) {
    const mutation = useMutation({
      mutationFn: () =>
        requestCredentials().catch((cause) => {
          throw new Error(FAILURE_MESSAGE, { cause });
        }),
      onSuccess: (credentials) => credentials && onCredentials(credentials),
    });
    return (
      <Button isDisabled={isDisabled || mutation.isPending} onPress={() => mutation.mutate()} />
    );
  }

  return { id, SignInButton };
}
