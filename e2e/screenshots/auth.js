import { capture, expect, receiveSignInCode, test } from '../support';

test('sign-in', async ({ api, openPhone }) => {
  const email = api.createEmail();
  const phone = await openPhone(null);
  const emailField = phone.getByRole('textbox', { name: 'E-mail address' });
  await expect(phone.getByText('Test logins')).toBeVisible();
  await capture(phone, 'sign-in');

  await emailField.fill('sam@');
  await emailField.press('Enter');
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture(phone, 'sign-in-invalid-email');

  await emailField.fill(email);
  await emailField.press('Enter');
  const codeField = phone.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await capture(phone, 'verify-code');

  const code = await receiveSignInCode(email);
  await codeField.fill(code === '123456' ? '654321' : '123456');
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture(phone, 'verify-code-wrong');

  await codeField.fill(code);
  await expect(phone.getByRole('textbox', { name: 'Display name' })).toBeVisible();
  await capture(phone, 'choose-name');
});
