import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RADII } from '../../constants/theme';
import { useProfile } from '../../context/AccountContext';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import IconDisc from '../IconDisc';
import Stack from '../Stack';
import Touchable from '../Touchable';

function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words.map(word => Array.from(word)[0].toUpperCase()).join('');
}

export default function Greeting(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { displayName } = useProfile().data;
  return (
    <Stack row>
      <Touchable
        aria-label="Settings"
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <AppText variant="subheading" color="accent" align="center" maxFontSizeMultiplier={1.2}>
          {getInitials(displayName)}
        </AppText>
        <Stack style={styles.settingsMark}>
          <IconDisc name="cog" size={22} color="onPrimary" background="primary" />
        </Stack>
      </Touchable>
      <Stack fill gap="none">
        <AppText variant="caption" color="muted">
          Hello,
        </AppText>
        <AppText variant="subheading" numberOfLines={1} role="heading">
          {displayName}
        </AppText>
      </Stack>
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    width: 52,
    height: 52,
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  settingsMark: { position: 'absolute', right: -6, bottom: -4 },
}));
