import { QUESTION_TYPES, type QuestionType } from '@inkfield/core';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { QUESTION_VIEWS } from '../../questions/registry';
import { defineStyles, RADII, SIZES, SPACING } from '../../theme';

interface QuestionTypeGridProps {
  selectedType?: QuestionType;
  onSelect: (type: QuestionType) => void;
}

export default function QuestionTypeGrid({
  selectedType,
  onSelect,
}: QuestionTypeGridProps) {
  const styles = useStyles();
  return (
    <Row style={styles.grid}>
      {QUESTION_TYPES.filter(type => type !== 'section').map(type => {
        const { icon, title } = QUESTION_VIEWS[type];
        const isSelected = type === selectedType;
        return (
          <Touchable
            key={type}
            aria-current={isSelected || undefined}
            onPress={() => onSelect(type)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <AppIcon name={icon} color="primary" />
            <AppText
              variant={isSelected ? 'strong' : 'body'}
              style={styles.title}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles(palette => ({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 12,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: palette.surfaceVariant,
  },
  selectedTile: { backgroundColor: palette.primaryContainer },
  title: { flex: 1 },
}));
