import type { ReactElement } from 'react';
import { BRISTOL_OPTIONS } from '../../constants/dailyCareOptions';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import type { FieldProps } from '../../types/option.type';
import AppText from '../AppText';
import FieldFrame from '../Form/FieldFrame';
import Stack from '../Stack';
import Touchable from '../Touchable';
import BristolPicture from './BristolPicture';

const LABEL = 'Bristol stool type';
const OPTIONS = [
  ...BRISTOL_OPTIONS,
  { value: undefined, label: 'Not sure', description: undefined },
];

export default function BristolField({
  value,
  onChange,
  error,
}: FieldProps<number | undefined>): ReactElement {
  const styles = useStyles();
  const selected = BRISTOL_OPTIONS.find(option => option.value === value);
  return (
    <FieldFrame label={LABEL} error={error}>
      <Stack
        row
        wrap
        gap="xs"
        align="stretch"
        justify="space-between"
        role="radiogroup"
        aria-label={LABEL}
      >
        {OPTIONS.map(({ value: type, label, description }) => (
          <Touchable
            key={label}
            role="radio"
            aria-label={type ? `Type ${type}: ${label}` : label}
            accessibilityHint={description}
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.option, type === value && styles.selected]}
          >
            {type !== undefined && (
              <>
                <BristolPicture type={type} />
                <AppText variant="captionBold">{type}</AppText>
              </>
            )}
            <AppText variant="caption" color="muted" align="center">
              {label}
            </AppText>
          </Touchable>
        ))}
      </Stack>
      {selected && (
        <AppText variant="caption" color="muted">
          Type {selected.value}: {selected.description}
        </AppText>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    minWidth: '23.5%',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.control,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
}));
