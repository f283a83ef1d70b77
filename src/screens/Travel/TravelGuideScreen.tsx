import type { ReactElement } from 'react';
import LiveRecordScreen from '../../components/Screen/LiveRecordScreen';
import SharePdfButton from '../../components/SharePdfButton';
import AppText from '../../components/AppText';
import BulletList from '../../components/BulletList';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import Screen from '../../components/Screen/Screen';
import {
  buildTravelGuideDocument,
  formatTripDates,
  GUIDE_NOTICE,
  GUIDE_SECTIONS,
} from '../../helpers/travelGuide.helper';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function TravelGuideScreen({ route }: ScreenProps<'TravelGuide'>): ReactElement {
  return (
    <LiveRecordScreen title="Travel guide" kind="travelGuide" id={route.params.id}>
      {({ data: guide }) => (
        <Screen
          title="Travel guide"
          footer={
            <SharePdfButton
              fileLabel="travel-guide"
              buildDocument={() => buildTravelGuideDocument(guide)}
            />
          }
        >
          <Card title={guide.destination} variant="summary" gap="xs">
            <AppText variant="label" color="summaryFigure">
              {formatTripDates(guide)}
            </AppText>
            <AppText variant="caption" color="onSummaryMuted">
              {GUIDE_NOTICE}
            </AppText>
          </Card>
          {GUIDE_SECTIONS.map(({ value, label, icon }) => (
            <Card key={value} title={label} icon={icon}>
              <BulletList items={guide.content[value]} />
            </Card>
          ))}
          <Disclaimer />
        </Screen>
      )}
    </LiveRecordScreen>
  );
}
