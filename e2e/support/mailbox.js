import fs from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { MAIL_DIRECTORY } from './environment';

const NEW_MAIL_DIRECTORY = path.join(MAIL_DIRECTORY, 'new');
const receivedPaths = new Set();

/** Waits for a message to `email` that no earlier call returned, and returns its source. */
export async function receiveEmail(email) {
  const findMessagePath = () =>
    fs
      .readdirSync(NEW_MAIL_DIRECTORY)
      .map((fileName) => path.join(NEW_MAIL_DIRECTORY, fileName))
      .filter((messagePath) => !receivedPaths.has(messagePath))
      .find((messagePath) => fs.readFileSync(messagePath, 'utf8').includes(`X-RcptTo: ${email}\n`));

  await expect.poll(findMessagePath, `an e-mail to ${email}`).toBeDefined();
  const messagePath = findMessagePath();
  receivedPaths.add(messagePath);
  return fs.readFileSync(messagePath, 'utf8');
}

export async function receiveSignInCode(email) {
  const message = await receiveEmail(email);
  return message.match(/^Subject: .*?(\d{6})/m)[1];
}
