import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';

export default function SosButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="SOS"
      accessibilityHint="Opens your emergency card"
      onPress={() => navigation.navigate('Sos')}
      style={useStyles().button}
    >
      <AppText variant="label" color="onSos" align="center" maxFontSizeMultiplier={1.5}>
        SOS
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.sos,
  },
}));
