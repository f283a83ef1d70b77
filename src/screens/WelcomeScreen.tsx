import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen/Screen';
import Stack from '../components/Stack';
import WelcomeArtwork from '../components/Welcome/WelcomeArtwork';

export default function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      title="Welcome"
      footer={
        <>
          <Button
            label="Continue with email"
            icon="email-outline"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            label="Crisis helplines"
            icon="lifebuoy"
            variant="text"
            onPress={() => navigation.navigate('Helplines')}
          />
        </>
      }
    >
      <WelcomeArtwork />
      <Stack gap="none" align="center">
        <AppText variant="display">
          Even
          <AppText variant="display" color="accent">
            gut
          </AppText>
        </AppText>
        <AppText color="muted" align="center">
          Living with Crohn's and colitis. Always free.
        </AppText>
      </Stack>
      <Stack gap="none">
        <ListRow
          icon="food-apple-outline"
          title="Know what suits you today"
          subtitle="Check any meal, even with no signal"
        />
        <ListRow
          icon="chart-line"
          title="Notice changes early"
          subtitle="Weight, symptoms and medicines in one place"
        />
        <ListRow
          icon="weather-night"
          title="Get through bad nights"
          subtitle="Breathing, kinder thoughts and someone to call"
        />
      </Stack>
    </Screen>
  );
}
