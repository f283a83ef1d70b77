import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Stack from '../Stack';
import SosButton from './SosButton';

export interface ScreenFrameProps {
  /** A string becomes the heading; an element replaces it. */
  title: ReactNode;
  /** Shown before the SOS button. */
  headerAction?: ReactNode;
  /** Overrides the back button's action. */
  onBack?(): void;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The header with SOS, safe areas and keyboard avoidance. Its content does not scroll. */
export default function ScreenFrame({
  title,
  headerAction,
  onBack,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isFirstRoute = useNavigationState(state => state.routes[0].key === route.key);
  const handleBack = onBack ?? (isTab || isFirstRoute ? undefined : navigation.goBack);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View testID={`screen-${route.name}`} style={[styles.page, safeAreaPadding]}>
      {/* Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <Stack row gap="sm" style={styles.header}>
          {handleBack && (
            <IconButton icon="chevron-left" label="Back" variant="outlined" onPress={handleBack} />
          )}
          <Stack fill>
            {typeof title === 'string' ? (
              <AppText
                variant={isTab ? 'heading' : 'subheading'}
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={1.5}
              >
                {title}
              </AppText>
            ) : (
              title
            )}
          </Stack>
          {headerAction}
          {route.name !== 'Sos' && <SosButton />}
        </Stack>
        <View style={styles.body}>{children}</View>
        {footer ? (
          <Stack gap="sm" style={[styles.footer, isTab && styles.footerAboveTabs]}>
            {footer}
          </Stack>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerAboveTabs: { paddingBottom: SPACING.xl },
}));
