import { api } from './api';
import { getButton } from './locators';
import { receiveSignInCode } from './mailbox';

/** From the sign-in screen, signs in with a new e-mail address and chooses `displayName`. */
export async function signUp(phone, displayName) {
  const email = api.createEmail();
  await phone.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await getButton(phone, 'Send code').tap();
  await phone.getByRole('textbox', { name: '6-digit code' }).fill(await receiveSignInCode(email));
  await phone.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await getButton(phone, 'Continue').tap();
}
