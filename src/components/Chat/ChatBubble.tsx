import type { ReactElement, ReactNode } from 'react';
import { MEDICAL_DISCLAIMER } from '../../../domain/disclaimer';
import type { ChatTurn } from '../../../domain/records/kinds/mind';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import IconDisc from '../IconDisc';
import Stack from '../Stack';

interface Props extends Pick<ChatTurn, 'role' | 'text'> {
  /** Actions shown between an assistant's text and its disclaimer. */
  children?: ReactNode;
}

export default function ChatBubble({ role, text, children }: Props): ReactElement {
  const styles = useStyles();
  if (role === 'user') {
    return (
      <Stack style={[styles.bubble, styles.user]}>
        <AppText color="onPrimary" selectable>
          {text}
        </AppText>
      </Stack>
    );
  }
  const hasDisclaimer = text.endsWith(MEDICAL_DISCLAIMER);
  return (
    <Stack row gap="sm" align="flex-start">
      <IconDisc name="creation" size={28} />
      <Stack gap="sm" style={[styles.bubble, styles.assistant]}>
        <AppText selectable>
          {hasDisclaimer ? text.slice(0, -MEDICAL_DISCLAIMER.length).trim() : text}
        </AppText>
        {children}
        {hasDisclaimer && (
          <AppText variant="caption" color="muted">
            {MEDICAL_DISCLAIMER}
          </AppText>
        )}
      </Stack>
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: { maxWidth: '84%', flexShrink: 1, padding: SPACING.md, borderRadius: RADII.card },
  user: {
    alignSelf: 'flex-end',
    borderTopRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
  assistant: {
    borderTopLeftRadius: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
