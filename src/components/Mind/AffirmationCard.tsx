import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Affirmation } from '../../../domain/mind/affirmationDeck';
import { RADII, SHADOWS, SPACING } from '../../constants/theme';
import { AFFIRMATION_THEMES } from '../../data/mindOptions';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import IconDisc from '../IconDisc';

const SWIPE_DISTANCE = 60;
const ACTIVATION_DISTANCE = 12;
const POINTS_PER_DEGREE = 30;

interface Props {
  card: Affirmation;
  isDaily: boolean;
  /** `offset` is 1 for the next card and -1 for the previous one. */
  onSwipe(offset: number): void;
}

export default function AffirmationCard({ card, isDaily, onSwipe }: Props): ReactElement {
  const styles = useStyles();
  const theme = AFFIRMATION_THEMES[card.theme];
  const translateX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { rotate: `${translateX.get() / POINTS_PER_DEGREE}deg` },
    ],
  }));
  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => translateX.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
        // The new card enters from the opposite side.
        translateX.set(-translationX);
      }
      translateX.set(withTiming(0));
    });
  return (
    <GestureDetector gesture={swipe}>
      <Animated.View testID="affirmation-card" accessible style={[styles.card, dragStyle]}>
        <IconDisc name={theme.icon} size={56} background="card" />
        <AppText variant="heading" align="center" style={styles.text}>
          {card.text}
        </AppText>
        <AppText variant="captionBold" color="accent" align="center">
          {isDaily ? `Today's card · ${theme.label}` : theme.label}
        </AppText>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderWidth: 2,
    borderColor: colors.tintBorder,
    borderRadius: RADII.panel,
    backgroundColor: colors.tint,
    boxShadow: SHADOWS.card,
  },
  text: { alignSelf: 'stretch' },
}));
