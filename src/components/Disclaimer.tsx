import type { ReactElement } from 'react';
import { MEDICAL_DISCLAIMER } from '../../domain/disclaimer';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';

export default function Disclaimer({ text = MEDICAL_DISCLAIMER }: { text?: string }): ReactElement {
  return (
    <Stack row gap="sm" align="flex-start">
      <Icon name="information-outline" size={18} color="muted" />
      <AppText variant="caption" color="muted" fill>
        {text}
      </AppText>
    </Stack>
  );
}
