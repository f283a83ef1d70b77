import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';
import type { IconName } from './Icon';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Touchable from './Touchable';

export interface Tile {
  title: string;
  description: string;
  icon: IconName;
}

export default function TileGrid<Item extends Tile>({
  tiles,
  onPress,
}: {
  tiles: Item[];
  onPress(tile: Item): void;
}): ReactElement {
  return (
    <Stack row wrap align="stretch">
      {tiles.map(tile => (
        <Touchable
          key={tile.title}
          aria-label={tile.title}
          accessibilityHint={tile.description}
          onPress={() => onPress(tile)}
          style={styles.tile}
        >
          <Card gap="sm" style={styles.card}>
            <IconDisc name={tile.icon} size={36} />
            <Stack gap="none">
              <AppText variant="label">{tile.title}</AppText>
              <AppText variant="caption" color="muted">
                {tile.description}
              </AppText>
            </Stack>
          </Card>
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '45%' },
  card: { flexGrow: 1, padding: SPACING.md },
});
