import type { ReactElement } from 'react';
import AppText from '../AppText';
import Stack from '../Stack';

export default function LabelledText({
  label,
  text,
  numberOfLines,
}: {
  label: string;
  text: string;
  numberOfLines?: number;
}): ReactElement {
  return (
    <Stack gap="none">
      <AppText variant="captionBold" color="muted">
        {label}
      </AppText>
      <AppText numberOfLines={numberOfLines}>{text}</AppText>
    </Stack>
  );
}
