import escapeHtml from 'escape-html';

/**
 * @typedef {object} MailContent Plain text; the layout escapes it.
 * @property {string} subject
 * @property {string[]} paragraphs
 * @property {string} [code] A verification code, shown prominently after the first paragraph.
 */

const renderParagraph = text => `<p style="margin:0 0 16px">${escapeHtml(text)}</p>`;

const renderCode = code =>
    `<p style="margin:0 0 16px;font-size:28px;font-weight:700;letter-spacing:4px">${code}</p>`;

/** @param {MailContent} content */
export const renderMail = ({ subject, paragraphs, code }, gymName) => {
    const [introduction, ...otherParagraphs] = paragraphs;
    return {
        subject: `${gymName}: ${subject}`,
        text: [introduction, code, ...otherParagraphs, gymName].filter(Boolean).join('\n\n'),
        html: `<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px;background:#F7F6F9;color:#1B1A1F;font:16px/1.5 Arial,sans-serif">
<div style="max-width:480px;margin:auto;padding:24px;background:#FFFFFF;border-radius:14px">
<h1 style="margin:0 0 16px;font-size:20px;color:#5A24D6">${escapeHtml(gymName)}</h1>
${renderParagraph(introduction)}
${code ? renderCode(code) : ''}
${otherParagraphs.map(renderParagraph).join('\n')}
</div>
</body>
</html>`,
    };
};
