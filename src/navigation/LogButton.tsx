import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import Card from '../components/Card';
import Icon from '../components/Icon';
import ListRow from '../components/ListRow';
import Sheet from '../components/Sheet';
import Touchable from '../components/Touchable';
import { RADII, SHADOWS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { LOG_SHORTCUTS } from './features';
import { openRoute } from './navigationRef';

// The same roles as React Navigation gives the other items of the tab bar.
const TAB_ITEM_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The raised centre button of the tab bar. */
export default function LogButton(): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openShortcut(route: string): void {
    setIsOpen(false);
    openRoute(route);
  }

  return (
    <>
      <Touchable
        role={TAB_ITEM_ROLE}
        aria-label="Log something"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="plus" size={30} color="onPrimary" />
      </Touchable>
      <Sheet title="Log something" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Card variant="rows">
          {LOG_SHORTCUTS.map(({ route, title, description, icon }) => (
            <ListRow
              key={route}
              title={title}
              subtitle={description}
              icon={icon}
              onPress={() => openShortcut(route)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignSelf: 'center',
    alignItems: 'center',
    top: -14,
    width: 60,
    height: 60,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.raised,
  },
}));
