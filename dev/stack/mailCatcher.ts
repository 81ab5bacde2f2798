import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { remove } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './addresses';

const MAIL_TIMEOUT_MS = 45_000;
const CODE_PATTERN = /sign-in code is (\d{8})\b/;
const INVITE_URL_PATTERN = /(\S+\/invite\?\S+)/;

export interface SignInCode {
  email: string;
  code: string;
}

interface MailMessage {
  email: string;
  text: string;
}

export interface MailCatcher {
  port: number;
  /** Returns null once `waitForCode` has taken that code, because a code works only once. */
  getLatestCode(): SignInCode | null;
  /** Returns the newest unread code for `email`, waiting for one if there is none. */
  waitForCode(email: string): Promise<string>;
  /** Returns the link in the newest unread invitation, waiting for one if there is none. */
  waitForInviteUrl(email: string): Promise<string>;
  markMessagesRead(email: string): void;
  addCodeListener(listener: (signInCode: SignInCode) => void): void;
  stop(): Promise<void>;
}

function isAddressedTo(message: MailMessage, email: string): boolean {
  return message.email.toLowerCase() === email.trim().toLowerCase();
}

/** Starts an SMTP listener on a free loopback port. It relays no message. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const events = new EventEmitter<{ message: []; code: [SignInCode] }>().setMaxListeners(0);
  const unreadMessages: MailMessage[] = [];
  let latestCode: SignInCode | null = null;

  function storeMessage(message: MailMessage): void {
    unreadMessages.push(message);
    const code = CODE_PATTERN.exec(message.text)?.[1];
    if (code) {
      latestCode = { email: message.email, code };
      events.emit('code', latestCode);
    }
    events.emit('message');
  }

  async function waitForMatch(email: string, pattern: RegExp): Promise<string> {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    while (true) {
      const matchingMessages = remove(
        unreadMessages,
        (message) => isAddressedTo(message, email) && pattern.test(message.text),
      );
      const match = matchingMessages.at(-1)?.text.match(pattern)?.[1];
      if (match) return match;

      await once(events, 'message', { signal }).catch(() => {
        throw new Error(`No mail to ${email} matched ${pattern} within ${MAIL_TIMEOUT_MS} ms`);
      });
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          storeMessage({ email: address, text });
        }
        done();
      }, done);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    getLatestCode: () => latestCode,
    async waitForCode(email) {
      const code = await waitForMatch(email, CODE_PATTERN);
      if (latestCode?.code === code) latestCode = null;
      return code;
    },
    waitForInviteUrl: (email) => waitForMatch(email, INVITE_URL_PATTERN),
    markMessagesRead: (email) => remove(unreadMessages, (message) => isAddressedTo(message, email)),
    addCodeListener: (codeListener) => events.on('code', codeListener),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
