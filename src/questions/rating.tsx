import { DEFAULT_RATING_MAX } from '@inkfield/core';
import { useId } from 'react';
import { View } from 'react-native';
import AppText from '../components/AppText';
import SelectionControl from '../components/SelectionControl';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import ClearSelectionButton from './ClearSelectionButton';
import TextAnswer from './TextAnswer';
import type { QuestionInputProps, QuestionView } from './types';

function RatingInput(props: QuestionInputProps) {
  const { question, values, onChange, accessibility } = props;
  const styles = useStyles();
  const groupId = useId();
  const { ratingMax = DEFAULT_RATING_MAX } = question;
  return (
    <>
      <View
        role="radiogroup"
        aria-label={accessibility.label}
        aria-describedby={accessibility.describedBy}
        style={styles.scale}
      >
        {Array.from({ length: ratingMax }, (_, index) => index + 1).map(
          rating => {
            const isChecked = rating === values[0]?.numberValue;
            return (
              <SelectionControl
                key={rating}
                role="radio"
                groupName={groupId}
                label={`${rating} of ${ratingMax}`}
                isChecked={isChecked}
                onToggle={() => onChange([{ numberValue: rating }])}
                style={[styles.step, isChecked && styles.checkedStep]}
              >
                <AppText
                  aria-hidden
                  variant="strong"
                  color={isChecked ? 'onPrimary' : 'onSurface'}
                >
                  {rating}
                </AppText>
              </SelectionControl>
            );
          },
        )}
      </View>
      <ClearSelectionButton {...props} />
    </>
  );
}

export const ratingView: QuestionView = {
  title: 'Rating',
  icon: 'rating',
  Input: RatingInput,
  AnswerView: TextAnswer,
};

// Five steps of 48 with these gaps fit in a card at 320 px.
const useStyles = defineStyles(palette => ({
  scale: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginHorizontal: -SPACING.xs,
  },
  step: {
    flexBasis: '18.7%',
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.input,
  },
  checkedStep: {
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
}));
