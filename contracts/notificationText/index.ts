import type { Language } from '../accounts';
import type { NotificationContent, NotificationText } from '../notifications';
import { describeInEnglish } from './english';
import { describeInSpanish } from './spanish';

/** Returns the text that the app, the push message and the e-mail all show. */
export function describeNotification(
  content: NotificationContent,
  language: Language,
): NotificationText {
  return language === 'es'
    ? describeInSpanish(content)
    : describeInEnglish(content);
}
