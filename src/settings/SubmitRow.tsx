import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import Row from '../components/Row';

interface SubmitRowProps {
  label: string;
  error?: { message?: string };
  /** Further buttons. */
  children?: ReactNode;
}

/** The end of the enclosing Formik form: the cause of a failed request, and the submit button. */
export default function SubmitRow({ label, error, children }: SubmitRowProps) {
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <>
      <ErrorBanner error={error} onRetry={submitForm} />
      <Row>
        <Button
          label={label}
          isLoading={isSubmitting}
          onPress={() => void submitForm()}
        />
        {children}
      </Row>
    </>
  );
}
