import type { Language } from '../../../contracts/accounts';
import type { EmailMessage } from '../dependencies';
import { renderEmail, type EmailContent } from '../shared/emailLayout';

const CONTENT: Record<Language, EmailContent> = {
  es: {
    subject: 'Tu código de Tero',
    paragraphs: [
      'Este código confirma tu identidad en la app. Sirve una sola vez y vence en 10 minutos.',
    ],
    footer:
      'Nadie de Tero te lo va a pedir. Si no lo pediste, no hace falta que hagas nada.',
  },
  en: {
    subject: 'Your Tero code',
    paragraphs: [
      'Enter this code in the app to confirm that it is you. It works once and expires in 10 minutes.',
    ],
    footer:
      'Nobody from Tero will ask you for it. If you did not request it, there is nothing to do.',
  },
};

export function renderCodeEmail(
  email: string,
  language: Language,
  code: string,
): EmailMessage {
  return renderEmail(email, language, { ...CONTENT[language], code });
}
