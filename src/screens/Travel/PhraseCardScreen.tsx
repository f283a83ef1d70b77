import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen/Screen';
import Stack from '../../components/Stack';
import { SPACING } from '../../constants/theme';
import { usePorts } from '../../context/RuntimeContext';
import { getPhraseFontSize } from '../../helpers/phraseCard.helper';
import type { ScreenProps } from '../../navigation/navigation.type';

// Arabic needs more leading than Latin text.
const LINE_HEIGHT_RATIO = 1.45;

export default function PhraseCardScreen({ route }: ScreenProps<'PhraseCard'>): ReactElement {
  const { title, text, language, pronunciation, english } = route.params;
  const { keepAwake } = usePorts();
  const { width, height } = useWindowDimensions();
  useFocusEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));

  const fontSize = getPhraseFontSize(text, Math.min(width, height) - 2 * SPACING.lg);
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
