import { expect } from '@playwright/test';

export const getButton = (phone, name) => phone.getByRole('button', { name, exact: true });

export function expectText(phone, text) {
  return expect(phone.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
