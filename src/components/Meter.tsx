import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** A progress bar. `fraction` is from 0 to 1. */
export default function Meter({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  bar: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
