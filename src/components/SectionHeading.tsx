import type { ReactElement, ReactNode } from 'react';
import { SPACING } from '../constants/theme';
import AppText from './AppText';
import Stack from './Stack';

export default function SectionHeading({
  title,
  accessory,
}: {
  title: string;
  accessory?: ReactNode;
}): ReactElement {
  return (
    <Stack row style={{ marginTop: SPACING.sm }}>
      <AppText variant="subheading" role="heading" fill>
        {title}
      </AppText>
      {accessory}
    </Stack>
  );
}
