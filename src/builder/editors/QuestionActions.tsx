import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import { defineStyles, SPACING } from '../../theme';
import type { EditableQuestion } from '../model/editableTemplate';
import {
  createDuplicateEdit,
  createMoveEdit,
  createRemoveEdit,
} from '../model/groupEdits';
import {
  builderActions,
  useBuilderSelector,
  useBuilderStore,
} from '../state/builderStore';
import { useEditCommands } from '../state/useEditCommands';

const MOVE_ICONS = { up: 'moveUp', down: 'moveDown' } as const;

export default function QuestionActions({
  question: { key, type },
}: {
  question: EditableQuestion;
}) {
  const styles = useStyles();
  const store = useBuilderStore();
  const { performEdit } = useEditCommands();
  const questions = useBuilderSelector(state => state.template.questions);
  const index = questions.findIndex(question => question.key === key);
  const noun = type === 'section' ? 'section' : 'question';
  return (
    <View style={styles.actions}>
      {(['up', 'down'] as const).map(direction => {
        const edit = createMoveEdit(questions, index, direction);
        return (
          <IconButton
            key={direction}
            icon={MOVE_ICONS[direction]}
            label={`Move ${noun} ${direction}`}
            disabled={!edit}
            onPress={() => {
              if (edit && performEdit(edit)) {
                store.dispatch(
                  builderActions.selectionChanged({ key, showsEnd: true }),
                );
              }
            }}
          />
        );
      })}
      <IconButton
        icon="copy"
        label={`Duplicate ${noun}`}
        onPress={() => performEdit(createDuplicateEdit(questions, index))}
        style={styles.firstEndAction}
      />
      <IconButton
        icon="delete"
        label={`Delete ${noun}`}
        onPress={() => performEdit(createRemoveEdit(questions, index))}
      />
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  actions: {
    flexDirection: 'row',
    marginHorizontal: -SPACING.md,
    padding: SPACING.xs,
    borderTopWidth: 1,
    borderColor: palette.outlineVariant,
  },
  firstEndAction: { marginLeft: 'auto' },
}));
