import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen/Screen';
import Stack from '../../components/Stack';
import { SPACING, TEXT_VARIANTS } from '../../constants/theme';
import { usePorts } from '../../context/RuntimeContext';
import type { ScreenProps } from '../../navigation/navigation.type';

// The mean width of a bold letter, as a fraction of the font size.
const LETTER_WIDTH_RATIO = 0.62;
const MIN_LINE_LENGTH = 11;
const TARGET_LINE_COUNT = 6;
// Arabic needs more leading than Latin text.
const LINE_HEIGHT_RATIO = 1.45;

/** The largest size at which the longest word stays whole and the text fits on one screen. */
function getFontSize(text: string, lineWidth: number): number {
  const wordLengths = text.split(' ').map(word => word.length);
  const lineLength = Math.max(MIN_LINE_LENGTH, text.length / TARGET_LINE_COUNT, ...wordLengths);
  return Math.max(lineWidth / (lineLength * LETTER_WIDTH_RATIO), TEXT_VARIANTS.heading.fontSize);
}

export default function PhraseCardScreen({ route }: ScreenProps<'PhraseCard'>): ReactElement {
  const { title, text, language, pronunciation, english } = route.params;
  const { keepAwake } = usePorts();
  const { width, height } = useWindowDimensions();
  useFocusEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));

  const fontSize = getFontSize(text, Math.min(width, height) - 2 * SPACING.lg);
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
