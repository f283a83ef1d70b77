import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import BulletList from '../../components/BulletList';
import Card from '../../components/Card';
import Screen from '../../components/Screen/Screen';
import { PRIVACY_SECTIONS } from '../../data/privacy';

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Where your data goes">
      <Card variant="summary" title="Your data is never sold" gap="xs">
        <AppText color="onSummaryMuted">
          Evengut is free and has no adverts. Here is everywhere that your information goes.
        </AppText>
      </Card>
      {PRIVACY_SECTIONS.map(({ title, icon, points }) => (
        <Card key={title} title={title} icon={icon}>
          <BulletList items={points} />
        </Card>
      ))}
    </Screen>
  );
}
