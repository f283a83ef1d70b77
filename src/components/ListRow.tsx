import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Touchable from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onPress?(): void;
  ignoresDoubleTap?: boolean;
  /** Sits outside the pressable area, so it may hold its own buttons. Replaces the chevron. */
  trailing?: ReactNode;
  /** Shown beneath the subtitle. */
  children?: ReactNode;
}

export default function ListRow({
  title,
  subtitle,
  icon,
  onPress,
  ignoresDoubleTap,
  trailing,
  children,
}: Props): ReactElement {
  const content = (
    <Stack row>
      {icon && <IconDisc name={icon} />}
      <Stack fill gap="none">
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Stack>
      {onPress && !trailing && <Icon name="chevron-right" color="muted" />}
    </Stack>
  );
  return (
    <Stack row gap="sm">
      {onPress ? (
        <Touchable onPress={onPress} ignoresDoubleTap={ignoresDoubleTap} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minHeight: 56, justifyContent: 'center', paddingVertical: SPACING.sm },
});
