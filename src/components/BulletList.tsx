import type { ReactElement } from 'react';
import AppText from './AppText';
import Stack from './Stack';

export default function BulletList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <Stack gap="xs">
      {items.map((item, index) => (
        <Stack key={index} row gap="sm" align="flex-start">
          <AppText color="accent" aria-hidden>
            •
          </AppText>
          <AppText fill>{item}</AppText>
        </Stack>
      ))}
    </Stack>
  );
}
