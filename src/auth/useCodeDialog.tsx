import { useState, type ReactNode } from 'react';
import { useRequestCodeMutation } from '../api/auth';
import Dialog from '../components/Dialog';
import ErrorBanner from '../components/ErrorBanner';
import { useSession } from '../store/hooks';
import CodeForm from './CodeForm';

interface CodeDialog {
  /** The props of the button that mails a code. */
  buttonProps: { isLoading: boolean; onPress: () => void };
  /** The dialog that takes the code, or the cause of a failure to send it. */
  element: ReactNode;
}

/** Lets the signed-in user prove that `email` is theirs. */
export function useCodeDialog(email: string): CodeDialog {
  const token = useSession()?.token;
  const [requestCode, request] = useRequestCodeMutation();
  // A correct code replaces the session's token, which closes the dialog.
  const [requestingToken, setRequestingToken] = useState<string>();
  const sendCode = (): void => {
    setRequestingToken(token);
    void requestCode({ email });
  };
  return {
    buttonProps: { isLoading: request.isLoading, onPress: sendCode },
    element:
      request.isSuccess && requestingToken === token ? (
        <Dialog title="Enter your code" onClose={request.reset}>
          <CodeForm email={email} submitLabel="Verify" />
        </Dialog>
      ) : (
        <ErrorBanner error={request.error} onRetry={sendCode} />
      ),
  };
}
