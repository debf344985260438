import type { ComponentProps } from 'react';
import TextField from '../../components/TextField';
import { AUTO_HEIGHT_PROPS } from './autoHeight';

/** A field for one line of text, which wraps instead of scrolling sideways. */
export default function WrappingTextField({
  onChangeText,
  ...fieldProps
}: ComponentProps<typeof TextField>) {
  return (
    <TextField
      {...AUTO_HEIGHT_PROPS}
      {...fieldProps}
      submitBehavior="blurAndSubmit"
      onChangeText={text =>
        onChangeText?.(text.replace(/\n+$/, '').replace(/[\n\t]+/g, ' '))
      }
    />
  );
}
