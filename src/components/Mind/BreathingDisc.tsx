import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import type { BreathingPhase } from '../../../domain/mind/breathing';
import { RADII } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import AppText from '../AppText';

const EMPTY_SCALE = 0.55;

interface Props {
  phase: BreathingPhase;
  remainingMs: number;
  isRunning: boolean;
}

/** Grows on the in-breath and shrinks on the out-breath. With reduced motion it fades instead. */
export default function BreathingDisc({ phase, remainingMs, isRunning }: Props): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.8, height * 0.36);
  const isMotionReduced = useReducedMotion();
  const fullness = useSharedValue(0);

  const animateToPhaseEnd = useEffectEvent(() => {
    const target = phase.step === 'inhale' || phase.step === 'holdFull' ? 1 : 0;
    fullness.set(
      withTiming(target, {
        duration: remainingMs,
        easing: Easing.inOut(Easing.sin),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  });
  useEffect(() => {
    if (isRunning) animateToPhaseEnd();
    return () => cancelAnimation(fullness);
  }, [phase, isRunning, fullness]);

  const glowStyle = useAnimatedStyle(() => {
    const level = interpolate(fullness.get(), [0, 1], [EMPTY_SCALE, 1]);
    return isMotionReduced ? { opacity: level } : { transform: [{ scale: level }] };
  });

  return (
    <View
      aria-hidden
      style={[
        styles.centred,
        { width: size, height: size, borderWidth: 2, borderColor: colors.border },
      ]}
    >
      <Animated.View testID="breathing-disc" style={[StyleSheet.absoluteFill, glowStyle]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id="breathingGlow">
              <Stop offset="0.55" stopColor={colors.brand} stopOpacity={0.5} />
              <Stop offset="1" stopColor={colors.brand} stopOpacity={0.04} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill="url(#breathingGlow)" />
          <Circle cx={50} cy={50} r={38} fill={colors.tintBorder} opacity={0.7} />
        </Svg>
      </Animated.View>
      <View
        style={[
          styles.centred,
          { width: size / 3, height: size / 3, backgroundColor: colors.primary },
        ]}
      >
        <AppText variant="display" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {Math.ceil(remainingMs / 1000)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
