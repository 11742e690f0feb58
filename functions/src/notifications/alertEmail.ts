import type { Language, UserDocument } from '../../../contracts/accounts';
import {
  COUNTRY_TIME_ZONES,
  EMERGENCY_NUMBERS,
} from '../../../contracts/countries';
import { formatCoordinates } from '../../../contracts/geo';
import {
  isEmergency,
  type NotificationDocument,
} from '../../../contracts/notifications';
import { describeNotification } from '../../../contracts/notificationText';
import type { EmailMessage } from '../dependencies';
import { renderEmail } from '../shared/emailLayout';

const LABELS = {
  es: {
    phone: 'Teléfono',
    position: 'Ubicación',
    noPosition: 'Ubicación no disponible',
    footer: 'Los datos más recientes están en la app Tero. Emergencias:',
  },
  en: {
    phone: 'Phone',
    position: 'Location',
    noPosition: 'Location unavailable',
    footer: 'Open Tero for the latest details. Emergency number:',
  },
};

function describeSender(
  notification: NotificationDocument,
  language: Language,
): string[] {
  if (!isEmergency(notification)) {
    return [];
  }
  const labels = LABELS[language];
  const { position, params } = notification;
  const positionLine = position
    ? `${labels.position}: ${formatCoordinates(position)} (±${Math.round(position.accuracyM)} m)`
    : labels.noPosition;
  return params.senderPhone
    ? [positionLine, `${labels.phone}: ${params.senderPhone}`]
    : [positionLine];
}

export function renderAlertEmail(
  { email, language, country }: UserDocument,
  notification: NotificationDocument,
): EmailMessage {
  const { title, body } = describeNotification(notification, language);
  const localTime = notification.ts.toLocaleString(language, {
    timeZone: COUNTRY_TIME_ZONES[country],
    dateStyle: 'long',
    timeStyle: 'short',
  });
  return renderEmail(email, language, {
    subject: title,
    paragraphs: [
      `${body}.`,
      localTime,
      ...describeSender(notification, language),
    ],
    footer: `${LABELS[language].footer} ${EMERGENCY_NUMBERS[country]}.`,
  });
}
