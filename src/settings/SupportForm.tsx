import { supportTicketSchema } from '@inkfield/core/schemas';
import { Formik, type FormikHelpers } from 'formik';
import { useEffect, useState } from 'react';
import { useCreateTicketMutation } from '../api/support';
import FormikTextField from '../components/FormikTextField';
import LoadingState from '../components/LoadingState';
import { useSnackbar } from '../components/Snackbar';
import { useAppServices } from '../platform/ServicesContext';
import { useSession } from '../store/hooks';
import SubmitRow from './SubmitRow';

interface TicketInput {
  message: string;
}

function reportDraftError(error: unknown): null {
  console.warn('Support draft storage failed', error);
  return null;
}

/** The message is kept on the device until it is sent, so leaving the screen loses nothing. */
export default function SupportForm() {
  const { storage } = useAppServices();
  const showSnackbar = useSnackbar();
  const draftKey = `support:1:${useSession()?.userId}`;
  const [storedMessage, setStoredMessage] = useState<string>();
  const [createTicket, { error }] = useCreateTicketMutation();

  useEffect(() => {
    void storage
      .getItem(draftKey)
      .catch(reportDraftError)
      .then(message => setStoredMessage(message ?? ''));
  }, [storage, draftKey]);

  const sendTicket = async (
    input: TicketInput,
    { resetForm }: FormikHelpers<TicketInput>,
  ): Promise<void> => {
    if ((await createTicket(input)).data) {
      await storage.removeItem(draftKey).catch(reportDraftError);
      resetForm({ values: { message: '' } });
      showSnackbar({ message: 'Your message has been sent.' });
    }
  };

  if (storedMessage === undefined) {
    return <LoadingState />;
  }
  return (
    <Formik
      initialValues={{ message: storedMessage }}
      validationSchema={supportTicketSchema}
      onSubmit={sendTicket}
    >
      <>
        <FormikTextField
          name="message"
          label="Message"
          multiline
          onChangeText={message =>
            void storage.setItem(draftKey, message).catch(reportDraftError)
          }
        />
        <SubmitRow label="Send" error={error} />
      </>
    </Formik>
  );
}
