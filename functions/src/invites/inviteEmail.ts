import type { Language } from '../../../contracts/accounts';
import type { InviteKind } from '../../../contracts/invites';
import type { EmailMessage } from '../dependencies';
import { renderEmail, type EmailContent } from '../shared/emailLayout';
import type { Caller } from '../shared/handlers';

export function renderInviteEmail(
  to: string,
  inviter: Caller,
  kind: InviteKind,
  code: string,
): EmailMessage {
  const sender = `${inviter.displayName} (${inviter.email})`;
  const content: Record<Language, EmailContent> = {
    es: {
      subject: `${inviter.displayName} te invitó a Tero`,
      paragraphs: [
        kind === 'contact'
          ? `${sender} quiere que seas su contacto de confianza y recibas sus alertas.`
          : `${sender} quiere que puedas activar y desactivar su alarma.`,
        'La invitación aparece en la app Tero al ingresar con este correo. También sirve este código, por 7 días:',
      ],
      footer: 'Si no es alguien que conozcas, no hace falta que hagas nada.',
    },
    en: {
      subject: `${inviter.displayName} invited you to Tero`,
      paragraphs: [
        kind === 'contact'
          ? `${sender} wants you to be a trusted contact and receive their alerts.`
          : `${sender} wants you to be able to arm and disarm their alarm.`,
        'Sign in to the Tero app with this address to see the invite. This code also works, for 7 days:',
      ],
      footer: 'If you do not know this person, there is nothing to do.',
    },
  };
  return renderEmail(to, inviter.language, {
    ...content[inviter.language],
    code,
  });
}
