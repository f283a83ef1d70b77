import type { ReactElement } from 'react';
import LinkButton from '../../components/LinkButton';
import Screen from '../../components/Screen/Screen';

export default function MindScreen(): ReactElement {
  return (
    <Screen title="Mind">
      <LinkButton
        label="Find a helpline"
        icon="lifebuoy"
        url="https://findahelpline.com"
        fallback={{ message: 'Open this address:', text: 'findahelpline.com' }}
      />
    </Screen>
  );
}
