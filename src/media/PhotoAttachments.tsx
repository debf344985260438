import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Row from '../components/Row';
import TextField from '../components/TextField';
import DrawingEditor from '../drawing/DrawingEditor';
import type { DraftValue, QuestionInputProps } from '../questions/types';
import { SPACING } from '../theme';
import LocalImage from './LocalImage';
import MediaFrame from './MediaFrame';
import { createMediaValue } from './mediaValue';
import RemoveButton from './RemoveButton';

interface PhotoAttachmentsProps extends Pick<
  QuestionInputProps,
  'values' | 'onChange'
> {
  /** The photo in the Drawing Editor. Saving replaces it, which closes the editor. */
  editedMediaId?: string;
  onEdit: (mediaId?: string) => void;
}

export default function PhotoAttachments({
  values,
  onChange,
  editedMediaId,
  onEdit,
}: PhotoAttachmentsProps) {
  return values.map((value, index) => {
    const { localMedia: media, textValue = '' } = value;
    const photoName = `photo ${index + 1}`;
    const updateValue = (changes: DraftValue) =>
      onChange(
        values.map(item => (item === value ? { ...item, ...changes } : item)),
      );
    return (
      media && (
        <View key={media.id} style={styles.attachment}>
          <MediaFrame media={media}>
            <LocalImage
              media={media}
              alt={`Photo ${index + 1}`}
              style={StyleSheet.absoluteFill}
            />
          </MediaFrame>
          <TextField
            label={`Caption for ${photoName}`}
            placeholder="Optional"
            autoComplete="off"
            value={textValue}
            onChangeText={caption => updateValue({ textValue: caption })}
          />
          <Row>
            <Button
              variant="text"
              icon="edit"
              label="Draw"
              aria-label={`Draw on ${photoName}`}
              onPress={() => onEdit(media.id)}
            />
            <RemoveButton
              mediaName={photoName}
              onRemove={() => onChange(values.filter(item => item !== value))}
            />
          </Row>
          {media.id === editedMediaId && (
            <DrawingEditor
              photo={media}
              onSave={annotatedPhoto =>
                updateValue(createMediaValue(annotatedPhoto))
              }
              onClose={() => onEdit(undefined)}
            />
          )}
        </View>
      )
    );
  });
}

const styles = StyleSheet.create({ attachment: { gap: SPACING.sm } });
