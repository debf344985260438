import AppText from '../components/AppText';
import OwnerLogo from '../components/OwnerLogo';
import { useEditor } from './hooks';

export interface FormTitleProps {
  /** Follows the owner's current plan, whichever version a draft keeps. */
  logoUrl: string | null;
}

export default function FormTitle({ logoUrl }: FormTitleProps) {
  const { form } = useEditor();
  return (
    <>
      <OwnerLogo logoUrl={logoUrl} />
      <AppText variant="pageTitle" headingLevel={1}>
        {form.title}
      </AppText>
    </>
  );
}
