import { once } from 'node:events';
import escapeHtml from 'escape-html';
import express from 'express';

const renderMessage = ({ to, subject, text, date }) => `
    <article>
        <h2>${escapeHtml(subject)}</h2>
        <small>To ${escapeHtml(to)} at ${date.toLocaleTimeString()}</small>
        <p>${escapeHtml(text)}</p>
    </article>`;

const renderInbox = messages => `<!doctype html>
    <html lang="en">
    <title>Kettlebook inbox</title>
    <style>
        body { font: 16px/1.5 system-ui; max-width: 640px; margin: 32px auto; background: #f7f6f9 }
        article { background: #fff; border-radius: 14px; padding: 16px; margin: 12px 0 }
        h2 { font-size: 17px; margin: 0 }
        p { white-space: pre-wrap }
    </style>
    <h1>Kettlebook inbox</h1>
    <a href="/">Check for new mail</a>
    ${messages.toReversed().map(renderMessage).join('') || '<p>No mail yet.</p>'}`;

/** Serves the inbox's messages as a web page, newest first. */
export const startMailInboxPage = async (messages, port) => {
    const server = express()
        .get('/', (request, response) => response.send(renderInbox(messages)))
        .listen(port, '127.0.0.1');
    await once(server, 'listening');
    return { url: `http://localhost:${port}`, stop: () => server.close() };
};
