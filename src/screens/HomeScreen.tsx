import type { ReactElement } from 'react';
import Disclaimer from '../components/Disclaimer';
import FlareStatusCard from '../components/Home/FlareStatusCard';
import Greeting from '../components/Home/Greeting';
import NextDoseCard from '../components/Home/NextDoseCard';
import SymptomsCard from '../components/Home/SymptomsCard';
import Screen from '../components/Screen/Screen';
import SectionHeading from '../components/SectionHeading';
import SymptomWarningBanner from '../components/Symptoms/SymptomWarningBanner';
import SyncNotice from '../components/Sync/SyncNotice';
import TileGrid from '../components/TileGrid';
import LossWatch from '../components/Weight/LossWatch';
import { HOME_TILES } from '../navigation/features';
import { openRoute } from '../navigation/navigationRef';

export default function HomeScreen(): ReactElement {
  return (
    <Screen title={<Greeting />} canPullToSync>
      <SymptomWarningBanner />
      <SyncNotice />
      <LossWatch />
      <FlareStatusCard />
      <NextDoseCard />
      <SymptomsCard />
      <SectionHeading title="Your care" />
      <TileGrid tiles={HOME_TILES} onPress={tile => openRoute(tile.route)} />
      <Disclaimer />
    </Screen>
  );
}
