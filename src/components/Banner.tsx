import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { TONES, type Tone } from '../constants/tones';
import { useColors } from '../hooks/useTheme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Stack from './Stack';

interface Props {
  /** Nothing renders while this is undefined, so an optional error can be passed directly. */
  message: string | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions shown beneath the message. */
  children?: ReactNode;
}

export default function Banner({
  message,
  title,
  tone = 'info',
  icon,
  children,
}: Props): ReactElement | null {
  const { foreground, background, icon: toneIcon } = TONES[tone];
  const backgroundColor = useColors()[background];

  // Phones do not announce the alert role by themselves.
  useEffect(() => {
    if (message && tone === 'danger') AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  if (message === undefined) return null;
  return (
    <Stack
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={{ padding: SPACING.md, borderRadius: RADII.control, backgroundColor }}
    >
      <Stack row gap="sm" align="flex-start">
        <Icon name={icon ?? toneIcon} color={foreground} />
        <Stack fill gap="none">
          {title !== undefined && (
            <AppText variant="label" color={foreground}>
              {title}
            </AppText>
          )}
          <AppText color={foreground}>{message}</AppText>
        </Stack>
      </Stack>
      {children}
    </Stack>
  );
}
