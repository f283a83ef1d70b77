import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { LOGO_PATH, LOGO_STROKE_WIDTH } from '../../constants/logo';
import { SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

export default function WelcomeArtwork(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 390 250">
        <Path d="M0 0 H390 V130 L0 250 Z" fill={colors.tint} />
        <Path d="M0 0 H390 V78 L0 198 Z" fill={colors.page} />
        <Path d="M0 0 H390 V62 L0 182 Z" fill={colors.brand} />
        <Circle cx={195} cy={130} r={92} fill={colors.page} />
        <Circle cx={195} cy={130} r={82} fill={colors.primary} />
        <G transform="translate(120 55) scale(1.5)">
          <Path
            d={LOGO_PATH}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={LOGO_STROKE_WIDTH}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 390 / 250, marginHorizontal: -SPACING.lg, marginTop: -SPACING.lg },
});
