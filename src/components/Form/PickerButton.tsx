import type { ReactElement } from 'react';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';
import Touchable from '../Touchable';

interface Props {
  label: string;
  valueText: string | undefined;
  icon: IconName;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export default function PickerButton({ label, valueText, icon, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${valueText ?? 'not set'}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={20} />
      <AppText color={valueText ? 'text' : 'placeholder'} style={styles.value}>
        {valueText ?? 'Choose'}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADII.control,
    backgroundColor: colors.field,
  },
  value: { flexShrink: 1 },
}));
