import { memo } from 'react';
import Card from '../../components/Card';
import Field from '../../components/Field';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import { KIND_LABELS } from '../../templates/kindLabels';
import { AUTO_HEIGHT_PROPS } from '../editors/autoHeight';
import WrappingTextField from '../editors/WrappingTextField';
import type { TemplateDetails } from '../model/editableTemplate';
import { validateDetail } from '../model/validation';
import {
  builderActions,
  useBuilderSelector,
  useBuilderStore,
} from '../state/builderStore';

const KIND_OPTIONS = [
  { value: 'form', label: KIND_LABELS.form },
  { value: 'survey', label: KIND_LABELS.survey },
] as const;

const KIND_HINTS = {
  form: 'Each response is a record to read, print or share.',
  survey: 'Responses are also added up in charts.',
};

export default memo(function DetailsCard() {
  const store = useBuilderStore();
  const kind = useBuilderSelector(state => state.template.kind);
  const title = useBuilderSelector(state => state.template.title);
  const description = useBuilderSelector(state => state.template.description);
  const showsErrors = useBuilderSelector(state => state.invalidKeys !== null);
  const changeDetails = (changes: Partial<TemplateDetails>): void => {
    store.dispatch(builderActions.detailsChanged(changes));
  };
  return (
    <Card>
      <WrappingTextField
        label="Title"
        autoComplete="off"
        error={showsErrors ? validateDetail('title', title) : null}
        value={title}
        onChangeText={text => changeDetails({ title: text })}
      />
      <TextField
        {...AUTO_HEIGHT_PROPS}
        label="Description"
        placeholder="Optional"
        error={showsErrors ? validateDetail('description', description) : null}
        value={description}
        onChangeText={text => changeDetails({ description: text })}
      />
      <Field label="Kind" hint={KIND_HINTS[kind]}>
        {({ label }) => (
          <SegmentedControl
            label={label}
            options={KIND_OPTIONS}
            value={kind}
            onChange={newKind => changeDetails({ kind: newKind })}
          />
        )}
      </Field>
    </Card>
  );
});
