import { formatCount, LIMITS } from '@inkfield/core';
import { useState } from 'react';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { appendOptions, parseOptionTexts } from '../model/options';
import type { EditorProps } from './types';

export default function PasteOptionsSheet({
  question,
  onChange,
  onClose,
}: EditorProps & { onClose: () => void }) {
  const [text, setText] = useState('');
  const texts = parseOptionTexts(text);
  const changes = appendOptions(question, texts);
  const excessCount = changes.options.length - LIMITS.maxOptionCount;
  return (
    <Sheet
      title="Paste options"
      onClose={onClose}
      actions={
        <Button
          label={`Add ${formatCount(texts.length, 'option')}`}
          disabled={texts.length === 0 || excessCount > 0}
          onPress={() => {
            onClose();
            onChange(changes);
          }}
        />
      }
    >
      <TextField
        label="List"
        hint="One option on each line. Bullets and numbering are removed."
        error={
          excessCount > 0
            ? `A question can have ${LIMITS.maxOptionCount} options. Remove ${excessCount}.`
            : null
        }
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
