import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {expect} from '@playwright/test';
import {mailDirectory} from './settings';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Runs `sendMail` and returns the message to `email` that the SMTP sink stores as a result. */
async function receiveMail(
  email: string,
  sendMail: () => Promise<unknown>,
): Promise<Mail> {
  fs.mkdirSync(mailDirectory, {recursive: true});
  const earlierFileNames = new Set(fs.readdirSync(mailDirectory));
  await sendMail();

  let mail: Mail | undefined;
  await expect(() => {
    mail = fs
      .readdirSync(mailDirectory)
      .filter(fileName => !earlierFileNames.has(fileName))
      .map((fileName): Mail =>
        JSON.parse(fs.readFileSync(path.join(mailDirectory, fileName), 'utf8')),
      )
      .find(({to}) => to === email);
    expect(mail, `mail to ${email}`).toBeDefined();
  }).toPass({timeout: 20_000});
  assert(mail);
  return mail;
}

/** Runs `sendMail` and returns the first sign-in code in the resulting message to `email`. */
export async function receiveCode(
  email: string,
  sendMail: () => Promise<unknown>,
): Promise<string> {
  const {text} = await receiveMail(email, sendMail);
  const code = /\b\d{6}\b/.exec(text)?.[0];
  assert(code, `The mail to ${email} has no 6-digit code: ${text}`);
  return code;
}
