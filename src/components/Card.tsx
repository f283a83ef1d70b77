import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconDisc from './IconDisc';
import Stack, { type StackProps } from './Stack';

interface Props {
  title?: string;
  icon?: IconName;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  /** `summary` is the dark card; `rows` has the tighter padding that suits `ListRow` children. */
  variant?: 'plain' | 'summary' | 'rows';
  gap?: StackProps['gap'];
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export default function Card({
  title,
  icon,
  accessory,
  variant = 'plain',
  gap,
  style,
  testID,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap={gap} testID={testID} style={[styles.plain, styles[variant], style]}>
      {title !== undefined && (
        <Stack row gap="sm">
          {icon && <IconDisc name={icon} size={32} />}
          <AppText
            variant="subheading"
            color={variant === 'summary' ? 'onSummary' : 'text'}
            role="heading"
            fill
          >
            {title}
          </AppText>
          {accessory}
        </Stack>
      )}
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  plain: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  summary: { borderColor: colors.summaryTile, backgroundColor: colors.summary },
  rows: { gap: 0, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md },
}));
