import type { ReactElement } from 'react';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import type { FieldProps, Option } from '../../types/option.type';
import AppText from '../AppText';
import Stack from '../Stack';
import Touchable from '../Touchable';

interface Props<Value> extends FieldProps<Value> {
  /** For screen readers only. */
  label: string;
  options: Option<Value>[];
}

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Stack row gap="none" align="stretch" role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="captionBold"
              color={isSelected ? 'onPrimary' : 'accent'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    padding: 2,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    borderRadius: RADII.pill,
    backgroundColor: colors.tint,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs, borderRadius: RADII.pill },
  selected: { backgroundColor: colors.primary },
}));
