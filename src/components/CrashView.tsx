import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import Button from './Button';
import EmptyState from './EmptyState';
import SosCardView from './Sos/SosCardView';

/** Uses no navigation, because the navigator is what may have crashed. */
export default function CrashView({ onRetry }: { onRetry(): void }): ReactElement {
  const styles = useStyles();
  const [isSosOpen, setIsSosOpen] = useState(false);
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        {isSosOpen ? (
          <SosCardView />
        ) : (
          <>
            <EmptyState
              icon="bandage"
              title="Something went wrong"
              hint="Everything you saved is still on this phone."
            />
            <Button label="SOS" variant="danger" onPress={() => setIsSosOpen(true)} />
          </>
        )}
        <Button label="Reopen Evengut" onPress={onRetry} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
}));
