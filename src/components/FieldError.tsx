import AppText from './AppText';

interface FieldErrorProps {
  id?: string;
  message?: string | null;
}

export default function FieldError({ id, message }: FieldErrorProps) {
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
