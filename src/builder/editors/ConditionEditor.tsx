import AppText from '../../components/AppText';
import SwitchRow from '../../components/SwitchRow';
import { QUESTION_VIEWS } from '../../questions/registry';
import {
  canBeConditionSource,
  createCondition,
  describeQuestionCondition,
} from '../model/conditions';
import { getDisplayLabel } from '../model/conversion';
import type { EditableQuestion } from '../model/editableTemplate';
import { useBuilderSelector, type BuilderState } from '../state/builderStore';
import { haveSameItems } from '../state/selectors';
import ComparisonFields from './ComparisonFields';
import FieldGroup from './FieldGroup';
import PickerField from './PickerField';
import PickerList, { type PickerItem } from './PickerList';
import type { EditorProps } from './types';

function selectEarlierQuestions(
  { template: { questions } }: BuilderState,
  questionKey: number,
): EditableQuestion[] {
  return questions.slice(
    0,
    questions.findIndex(({ key }) => key === questionKey),
  );
}

/** Lists the nearest question first, with its section, since labels repeat from section to section. */
function listSourceItems(
  earlierQuestions: readonly EditableQuestion[],
): PickerItem<EditableQuestion>[] {
  const items: PickerItem<EditableQuestion>[] = [];
  let sectionLabel: string | undefined;
  for (const question of earlierQuestions) {
    if (question.type === 'section') {
      sectionLabel = question.label;
    } else if (canBeConditionSource(question)) {
      items.push({
        key: question.key,
        value: question,
        title: getDisplayLabel(question),
        subtitle: sectionLabel,
        icon: QUESTION_VIEWS[question.type].icon,
      });
    }
  }
  return items.reverse();
}

export default function ConditionEditor({
  question,
  source,
  errors,
  onChange,
}: EditorProps & { source?: EditableQuestion }) {
  const { key, condition } = question;
  const earlierQuestions = useBuilderSelector(
    state => selectEarlierQuestions(state, key),
    haveSameItems,
  );
  const nearestSource = earlierQuestions.findLast(canBeConditionSource);
  if (!nearestSource) {
    return null;
  }
  return (
    <>
      <SwitchRow
        label="Show only after a certain answer"
        hint={
          question.type === 'section'
            ? 'Applies to every question in this section.'
            : undefined
        }
        value={!!condition}
        onChange={isEnabled =>
          onChange({
            condition: isEnabled ? createCondition(nearestSource) : null,
          })
        }
      />
      {condition && source && (
        <FieldGroup label="Condition">
          <AppText variant="strong" color="primary" aria-live="polite">
            {describeQuestionCondition(question, source)}
          </AppText>
          <PickerField
            label="Earlier question"
            valueText={getDisplayLabel(source)}
          >
            {closeSheet => (
              <PickerList
                items={listSourceItems(earlierQuestions)}
                selectedKey={source.key}
                onSelect={newSource =>
                  onChange({ condition: createCondition(newSource) })
                }
                onClose={closeSheet}
              />
            )}
          </PickerField>
          <ComparisonFields
            condition={condition}
            source={source}
            error={errors.visibilityCondition}
            onChange={newCondition => onChange({ condition: newCondition })}
          />
        </FieldGroup>
      )}
    </>
  );
}
