import type { ReactElement } from 'react';
import ScreenFrame, { type ScreenFrameProps } from './ScreenFrame';
import { AnchoredScrollView } from './ScrollAnchor';
import { useScrollProps } from './useScrollProps';

/** A scrolling screen. Use `ListScreen` for a list that grows over time. */
export default function Screen({
  children,
  canPullToSync = false,
  ...frameProps
}: ScreenFrameProps & { canPullToSync?: boolean }): ReactElement {
  const scrollProps = useScrollProps(canPullToSync);
  return (
    <ScreenFrame {...frameProps}>
      <AnchoredScrollView {...scrollProps}>{children}</AnchoredScrollView>
    </ScreenFrame>
  );
}
