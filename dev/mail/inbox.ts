import cors from 'cors';
import express from 'express';
import { simpleParser } from 'mailparser';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';

import { listenOnPort } from '../listen';
import type { MailedCode } from './inboxClient';

interface InboxOptions {
  host?: string;
  httpPort?: number;
  smtpPort?: number;
  onCode?: (message: MailedCode) => void;
}

export interface Inbox {
  url: string;
  smtpPort: number;
  addCode(email: string, code: string): void;
  stop(): void;
}

/** Accepts the server's mail over SMTP and lists its sign-in codes at GET /codes. */
export async function startInbox(options: InboxOptions = {}): Promise<Inbox> {
  const messages: MailedCode[] = [];

  function addCode(email: string, code: string): void {
    const message = { id: messages.length + 1, email, code };
    messages.unshift(message);
    options.onCode?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, finish) {
      simpleParser(stream).then((mail) => {
        const code = mail.text?.match(/\b\d{6}\b/)?.[0];
        if (code) addCode(session.envelope.rcptTo[0].address, code);
        finish();
      }, finish);
    },
  });
  // SMTPServer re-emits socket errors, and an event with no listener would end the process.
  smtpServer.on('error', (error) => console.error(`Mail inbox: ${error.message}`));

  const httpServer = createServer(
    express()
      .use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ }))
      .get('/codes', (_request, response) => void response.json(messages)),
  );

  return {
    smtpPort: await listenOnPort(smtpServer.server, options.smtpPort),
    url: `http://127.0.0.1:${await listenOnPort(httpServer, options.httpPort, options.host)}`,
    addCode,
    stop() {
      smtpServer.close();
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
