import escapeHtml from 'escape-html';
import type { Language } from '../../../contracts/accounts';
import type { EmailMessage } from '../dependencies';

export interface EmailContent {
  subject: string;
  paragraphs: string[];
  code?: string;
  footer: string;
}

/** Renders the text and HTML parts of an e-mail. All content is escaped. */
export function renderEmail(
  to: string,
  language: Language,
  { subject, paragraphs, code, footer }: EmailContent,
): EmailMessage {
  const paragraphsHtml = paragraphs
    .map(
      paragraph =>
        `<p style="margin:0 0 12px;font-size:16px;line-height:24px;color:#A9B4D0">${escapeHtml(paragraph)}</p>`,
    )
    .join('');
  const codeHtml = code
    ? `<p style="margin:20px 0;padding:16px;border:1px solid #19C8FF;border-radius:14px;font-size:30px;font-weight:700;letter-spacing:5px;text-align:center;color:#FFFFFF">${escapeHtml(code)}</p>`
    : '';
  const html = `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px 16px;background:#070D1C;font-family:-apple-system,Roboto,Arial,sans-serif">
<div style="max-width:440px;margin:0 auto;padding:24px;background:#101A31;border:1px solid #22315A;border-radius:18px">
<p style="margin:0 0 20px;font-size:24px;font-weight:700;color:#19C8FF">Tero</p>
<h1 style="margin:0 0 12px;font-size:22px;color:#FFFFFF">${escapeHtml(subject)}</h1>
${paragraphsHtml}${codeHtml}
<p style="margin:20px 0 0;font-size:13px;line-height:19px;color:#A9B4D0">${escapeHtml(footer)}</p>
</div>
</body>
</html>`;
  const text = [subject, ...paragraphs, code, footer]
    .filter(Boolean)
    .join('\n\n');
  return { to, subject, text, html };
}
