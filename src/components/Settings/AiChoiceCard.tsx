import type { ReactElement } from 'react';
import { SPACING } from '../../constants/theme';
import { useSetAiEnabled } from '../../hooks/useAi';
import { useRecord } from '../../hooks/useRecords';
import AppText from '../AppText';
import Card from '../Card';
import SwitchField from '../Form/SwitchField';
import QueryView from '../QueryView';

export default function AiChoiceCard({ explanation }: { explanation: string }): ReactElement {
  const query = useRecord('preferences');
  const setAiEnabled = useSetAiEnabled();
  return (
    <QueryView query={query}>
      {preferences => (
        <Card variant="rows" style={{ paddingBottom: SPACING.md }}>
          <SwitchField
            icon="creation"
            label="AI features"
            value={preferences?.data.aiConsent === 'granted'}
            onChange={setAiEnabled}
          />
          <AppText variant="caption" color="muted">
            {explanation}
          </AppText>
        </Card>
      )}
    </QueryView>
  );
}
