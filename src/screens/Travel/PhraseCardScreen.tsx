import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen/Screen';
import Stack from '../../components/Stack';
import { usePorts } from '../../context/RuntimeContext';
import type { ScreenProps } from '../../navigation/navigation.type';

const MAX_SHORT_TEXT_LENGTH = 32;
// Font sizes as a fraction of the screen's shorter side, chosen so that long words stay whole.
const FONT_SIZE_RATIOS = { short: 0.12, long: 0.085 };
// Arabic needs more leading than Latin text.
const LINE_HEIGHT_RATIO = 1.45;

export default function PhraseCardScreen({ route }: ScreenProps<'PhraseCard'>): ReactElement {
  const { title, text, language, pronunciation, english } = route.params;
  const { keepAwake } = usePorts();
  const { width, height } = useWindowDimensions();
  useFocusEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));

  const ratio = FONT_SIZE_RATIOS[text.length <= MAX_SHORT_TEXT_LENGTH ? 'short' : 'long'];
  const fontSize = Math.min(width, height) * ratio;
  return (
    <Screen title={title}>
      <Stack gap="xl" justify="center" style={styles.content}>
        <AppText
          variant="display"
          align="center"
          accessibilityLanguage={language}
          maxFontSizeMultiplier={1.2}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
        >
          {text}
        </AppText>
        {pronunciation !== undefined && (
          <AppText variant="heading" color="accent" align="center">
            {pronunciation}
          </AppText>
        )}
        {english !== undefined && (
          <AppText variant="subheading" color="muted" align="center">
            {english}
          </AppText>
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
