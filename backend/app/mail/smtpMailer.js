import { createTransport } from 'nodemailer';

/**
 * @typedef {{to: string, subject: string, text: string, html: string}} MailMessage
 * @typedef {{send: (message: MailMessage) => Promise<unknown>}} Mailer
 */

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|::1)$/i;

/** @returns {Mailer} */
export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
    const { protocol, hostname, port, username, password } = new URL(smtpUrl);
    const host = hostname.replace(/[[\]]/g, '');
    const isLoopback = LOOPBACK_HOST_PATTERN.test(host);
    const transport = createTransport({
        host,
        port: Number(port) || undefined,
        secure: protocol === 'smtps:',
        // Messages carry reset codes, so they leave this host only over TLS.
        requireTLS: !isLoopback,
        ignoreTLS: isLoopback,
        auth: username
            ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
            : undefined,
    });
    return {
        // An address object is not parsed as a list of recipients.
        send: message =>
            transport.sendMail({ ...message, from: mailFrom, to: { address: message.to } }),
    };
};
