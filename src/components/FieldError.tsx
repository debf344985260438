import AppText from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  id?: string;
  message?: string | null;
}

export default function FieldError({ id, message }: FieldErrorProps) {
  useAnnouncement(message);
  return message ? (
    <AppText
      id={id}
      role="alert"
      aria-live="polite"
      variant="hint"
      color="error"
    >
      {message}
    </AppText>
  ) : null;
}
