import { reconcileConditions } from './conditions';
import type {
  EditableCondition,
  EditableOption,
  EditableQuestion,
  EditableTemplate,
  QuestionChanges,
} from './editableTemplate';

/** Directly after the question `previousKey` while that exists, otherwise at `index`. */
interface Position {
  index: number;
  previousKey?: number;
}

type Operation =
  | { type: 'update'; key: number; changes: QuestionChanges }
  /** Inserts copies under new keys; conditions among `questions` then refer to the copies. */
  | { type: 'insert'; position: Position; questions: EditableQuestion[] }
  | { type: 'remove'; keys: number[] }
  /** `position` refers to the list without the moved questions. */
  | { type: 'move'; keys: number[]; position: Position }
  | { type: 'restore'; position: Position; questions: EditableQuestion[] }
  | {
      type: 'restoreOption';
      key: number;
      index: number;
      option: EditableOption;
    };

export type Edit = Operation & {
  /** Conditions to put back afterwards, by question key. */
  conditions?: Record<number, EditableCondition>;
};

interface OperationResult {
  questions: EditableQuestion[];
  inverse?: Operation;
}

function insertItems<Item>(
  items: readonly Item[],
  index: number,
  insertedItems: readonly Item[],
): Item[] {
  return [...items.slice(0, index), ...insertedItems, ...items.slice(index)];
}

function insertQuestions(
  questions: readonly EditableQuestion[],
  { index, previousKey }: Position,
  insertedQuestions: readonly EditableQuestion[],
): EditableQuestion[] {
  const previousIndex = questions.findIndex(({ key }) => key === previousKey);
  return insertItems(
    questions,
    previousIndex < 0 ? index : previousIndex + 1,
    insertedQuestions,
  );
}

function extractQuestions(
  questions: readonly EditableQuestion[],
  keys: readonly number[],
): {
  extracted: EditableQuestion[];
  remaining: EditableQuestion[];
  position: Position;
} {
  const keySet = new Set(keys);
  const index = questions.findIndex(({ key }) => keySet.has(key));
  return {
    extracted: questions.filter(({ key }) => keySet.has(key)),
    remaining: questions.filter(({ key }) => !keySet.has(key)),
    position: { index, previousKey: questions[index - 1]?.key },
  };
}

function copyQuestions(
  questions: readonly EditableQuestion[],
  firstKey: number,
): EditableQuestion[] {
  const copyKeys = new Map<number, number>();
  return questions.map(({ key, condition, ...otherFields }, index) => {
    const copy = {
      ...otherFields,
      key: firstKey + index,
      condition: condition && {
        ...condition,
        sourceKey: copyKeys.get(condition.sourceKey) ?? condition.sourceKey,
      },
    };
    copyKeys.set(key, copy.key);
    return copy;
  });
}

/** Typing has no inverse, since the text input has its own undo. */
function invertUpdate(
  { key, type, options }: EditableQuestion,
  changes: QuestionChanges,
): Operation | undefined {
  if (changes.type) {
    return { type: 'update', key, changes: { type } };
  }
  const index = options.findIndex(option =>
    changes.options?.every(otherOption => otherOption.key !== option.key),
  );
  const option = options[index];
  return option && { type: 'restoreOption', key, index, option };
}

function applyOperation(
  { questions, nextQuestionKey }: EditableTemplate,
  operation: Operation,
): OperationResult {
  switch (operation.type) {
    case 'update': {
      const target = questions.find(({ key }) => key === operation.key);
      return {
        questions: questions.map(question =>
          question === target ? { ...target, ...operation.changes } : question,
        ),
        inverse: target && invertUpdate(target, operation.changes),
      };
    }
    case 'restoreOption': {
      const { key, index, option } = operation;
      return {
        questions: questions.map(question =>
          question.key === key
            ? {
                ...question,
                options: insertItems(question.options, index, [option]),
              }
            : question,
        ),
      };
    }
    case 'insert': {
      const copies = copyQuestions(operation.questions, nextQuestionKey);
      return {
        questions: insertQuestions(questions, operation.position, copies),
        inverse: { type: 'remove', keys: copies.map(({ key }) => key) },
      };
    }
    case 'restore':
      return {
        questions: insertQuestions(
          questions,
          operation.position,
          operation.questions,
        ),
      };
    case 'remove': {
      const { extracted, remaining, position } = extractQuestions(
        questions,
        operation.keys,
      );
      return {
        questions: remaining,
        inverse: { type: 'restore', position, questions: extracted },
      };
    }
    case 'move': {
      const { extracted, remaining, position } = extractQuestions(
        questions,
        operation.keys,
      );
      return {
        questions: insertQuestions(remaining, operation.position, extracted),
        inverse: { type: 'move', keys: operation.keys, position },
      };
    }
  }
}

export interface EditResult {
  template: EditableTemplate;
  /** Reverses this edit alone, so that what is typed after it survives Undo. */
  inverse?: Edit;
  removedConditionCount: number;
}

/** Every condition in the result refers to an earlier question, and to a comparison that it has. */
export function applyEdit(template: EditableTemplate, edit: Edit): EditResult {
  const { questions: editedQuestions, inverse } = applyOperation(
    template,
    edit,
  );
  const { questions, removedConditions } = reconcileConditions(
    editedQuestions.map(question => {
      const condition = !question.condition && edit.conditions?.[question.key];
      return condition ? { ...question, condition } : question;
    }),
  );
  const insertedCount = edit.type === 'insert' ? edit.questions.length : 0;
  return {
    template: {
      ...template,
      questions,
      nextQuestionKey: template.nextQuestionKey + insertedCount,
    },
    inverse: inverse && { ...inverse, conditions: removedConditions },
    removedConditionCount: Object.keys(removedConditions).length,
  };
}
