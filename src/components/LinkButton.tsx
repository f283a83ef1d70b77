import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import AppText from './AppText';
import Button, { type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import Stack from './Stack';

interface Props {
  label: string;
  url: string;
  icon: IconName;
  variant?: ButtonVariant;
  /** Shown when the phone cannot open `url`; `text` is large and selectable. */
  fallback: { message: string; text: string };
}

export default function LinkButton({ label, url, icon, variant, fallback }: Props): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Stack gap="xs">
      <Button
        label={label}
        icon={icon}
        variant={variant}
        onPress={() => Linking.openURL(url).catch(() => setHasFailed(true))}
      />
      {hasFailed && (
        <Stack gap="none" role="alert">
          <AppText align="center">{fallback.message}</AppText>
          <AppText variant="title" align="center" selectable>
            {fallback.text}
          </AppText>
        </Stack>
      )}
    </Stack>
  );
}
