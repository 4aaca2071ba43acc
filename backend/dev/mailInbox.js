import { once } from 'node:events';
import { promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** @typedef {{to: string, subject: string, text: string, html: string, date: Date}} ReceivedMail */

/** An SMTP server on loopback that keeps every message in `messages` and delivers none. */
export const startMailInbox = async (port = 0) => {
    /** @type {ReceivedMail[]} */
    const messages = [];
    const smtpServer = new SMTPServer({
        authOptional: true,
        closeTimeout: 100,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onData: async (stream, { envelope }, acknowledge) => {
            const { subject, text, html, date } = await simpleParser(stream);
            messages.push({ to: envelope.rcptTo[0].address, subject, text, html, date });
            acknowledge();
        },
    });
    const listener = smtpServer.listen(port, '127.0.0.1');
    await once(listener, 'listening');

    return {
        messages,
        port: listener.address().port,
        smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
        stop: promisify(callback => smtpServer.close(callback)),
    };
};
