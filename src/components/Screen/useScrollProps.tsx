import { useContext } from 'react';
import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AccountContext } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { useColors } from '../../hooks/useTheme';

/** The padding, keyboard behaviour and pull-to-sync shared by scrolling screens. */
export function useScrollProps(canPullToSync: boolean): ScrollViewProps {
  const account = useContext(AccountContext);
  const colors = useColors();
  const refresh = useAction(async () => account?.sync.syncNow());
  return {
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: canPullToSync ? (
      <RefreshControl
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        tintColor={colors.accent}
        colors={[colors.primary]}
      />
    ) : undefined,
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xxl },
});
