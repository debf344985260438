import { type ReactNode } from 'react';
import { useRequestCodeMutation } from '../api/auth';
import Dialog from '../components/Dialog';
import ErrorBanner from '../components/ErrorBanner';
import CodeForm from './CodeForm';

interface CodeDialog {
  /** The props of the button that mails a code. */
  buttonProps: { isLoading: boolean; onPress: () => void };
  /** The dialog that takes the code, or the cause of a failure to send it. */
  element: ReactNode;
}

/** Lets the signed-in user prove that `email` is theirs. */
export function useCodeDialog(
  email: string,
  onVerified?: () => unknown,
): CodeDialog {
  const [requestCode, request] = useRequestCodeMutation();
  const sendCode = (): void => void requestCode({ email });
  const finishVerification = (): void => {
    request.reset();
    onVerified?.();
  };
  return {
    buttonProps: { isLoading: request.isLoading, onPress: sendCode },
    element: request.isSuccess ? (
      <Dialog title="Enter your code" onClose={request.reset}>
        <CodeForm
          email={email}
          submitLabel="Verify"
          onVerified={finishVerification}
        />
      </Dialog>
    ) : (
      <ErrorBanner error={request.error} onRetry={sendCode} />
    ),
  };
}
