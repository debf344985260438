import { useState } from 'react';
import Button from '../components/Button';
import { createLazyComponent } from '../media/createLazyComponent';
import ImageAnswer from '../media/ImageAnswer';
import MediaGroup from '../media/MediaGroup';
import { createMediaValue } from '../media/mediaValue';
import type { QuestionInputProps, QuestionView } from './types';

const SignatureAttachment = createLazyComponent(
  () => import('../media/SignatureAttachment'),
);
const SignaturePad = createLazyComponent(
  () => import('../drawing/SignaturePad'),
);

function SignatureInput({
  values,
  onChange,
  accessibility,
}: QuestionInputProps) {
  const [isSigning, setIsSigning] = useState(false);
  const media = values[0]?.localMedia;
  return (
    <MediaGroup {...accessibility}>
      {media && (
        <SignatureAttachment media={media} onRemove={() => onChange([])} />
      )}
      <Button
        variant="tonal"
        icon="signature"
        label={media ? 'Sign again' : 'Add signature'}
        onPress={() => setIsSigning(true)}
      />
      {isSigning && (
        <SignaturePad
          onAccept={signature => {
            onChange([createMediaValue(signature)]);
            setIsSigning(false);
          }}
          onClose={() => setIsSigning(false)}
        />
      )}
    </MediaGroup>
  );
}

export const signatureView: QuestionView = {
  title: 'Signature',
  icon: 'signature',
  Input: SignatureInput,
  AnswerView: ImageAnswer,
};
