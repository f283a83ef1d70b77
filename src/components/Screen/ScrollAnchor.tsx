import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';

const ScrollToAnchorContext = createContext<((anchor: View) => void) | undefined>(undefined);

/** Scrolls to a `ScrollAnchor` when it mounts. Of several that mount together, the first wins. */
export function AnchoredScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentTopRef = useRef<View>(null);
  const isScrollPendingRef = useRef(false);

  const scrollToAnchor = useCallback((anchor: View): void => {
    if (isScrollPendingRef.current) return;
    isScrollPendingRef.current = true;
    requestAnimationFrame(() => {
      isScrollPendingRef.current = false;
      contentTopRef.current?.measureInWindow((_contentLeft, contentTop) =>
        anchor.measureInWindow((_anchorLeft, anchorTop) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, anchorTop - contentTop - SPACING.xxl) }),
        ),
      );
    });
  }, []);

  return (
    <ScrollView {...props} ref={scrollViewRef}>
      <View ref={contentTopRef} collapsable={false} style={styles.marker} />
      <ScrollToAnchorContext value={scrollToAnchor}>{children}</ScrollToAnchorContext>
    </ScrollView>
  );
}

/** Brings the top of its parent into view when it mounts. */
export default function ScrollAnchor(): ReactElement {
  const scrollToAnchor = useContext(ScrollToAnchorContext);
  const anchorRef = useRef<View>(null);
  useEffect(() => {
    if (anchorRef.current) scrollToAnchor?.(anchorRef.current);
  }, [scrollToAnchor]);
  return <View ref={anchorRef} collapsable={false} style={styles.marker} />;
}

const styles = StyleSheet.create({ marker: { position: 'absolute', top: 0 } });
