import { AppText } from './AppText';

interface FieldMessageProps {
  error?: string | false | null;
  hint?: string;
}

/** The text under a form field: its error if it has one, else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
  if (error) {
    return (
      <AppText role="alert" aria-live="polite" variant="caption" color="danger">
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="caption" color="secondary">
      {hint}
    </AppText>
  ) : null;
}
