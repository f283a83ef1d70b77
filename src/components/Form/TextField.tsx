import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONTS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import type { FieldProps } from '../../types/option.type';
import Icon, { type IconName } from '../Icon';
import Stack from '../Stack';
import FieldFrame, { type FieldLabelProps } from './FieldFrame';

export interface TextFieldProps
  extends
    FieldProps<string>,
    FieldLabelProps,
    Omit<TextInputProps, 'value' | 'onChange' | 'onFocus' | 'onBlur'> {
  icon?: IconName;
  /** Shown inside the border, after the text. */
  trailing?: ReactNode;
  isPill?: boolean;
}

export default function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    isLabelHidden,
    hint,
    error,
    fill,
    value = '',
    onChange,
    icon,
    trailing,
    isPill,
    style,
    ...inputProps
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} fill={fill}>
      <Stack
        row
        gap="sm"
        style={[
          styles.box,
          isPill && styles.pill,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.placeholder}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            !trailing && styles.withoutTrailing,
            style,
          ]}
        />
        {trailing}
      </Stack>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADII.control,
    backgroundColor: colors.field,
  },
  pill: { borderRadius: 25 },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 2px ${colors.tintBorder}` },
  invalid: { borderColor: colors.sos },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 104, paddingTop: SPACING.md, textAlignVertical: 'top' },
  withoutTrailing: { paddingRight: SPACING.md },
}));
