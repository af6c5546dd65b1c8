import { testLoginProvider } from './testLogins';
import { createSignInProvider } from '../src/components/account/createSignInProvider';
import { GoogleSignInButton } from '../src/components/account/GoogleSignInButton';

const fakeGoogleProvider = createSignInProvider({
  Button: GoogleSignInButton,
  requestCredentials: async () => ({ id_token: 'google-user@example.com' }),
});

/** The test logins, under a Google button whose first use is a first sign-in. */
export const devSignInProvider = {
  ...testLoginProvider,
  SignInButton: (props) => (
    <>
      <fakeGoogleProvider.SignInButton {...props} />
      <testLoginProvider.SignInButton {...props} />
    </>
  ),
};
