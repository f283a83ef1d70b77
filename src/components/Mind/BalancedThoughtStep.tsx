import type { ReactElement } from 'react';
import { REALISTIC_THOUGHT_PROMPT, THINKING_TRAPS } from '../../data/thinkingTraps';
import AppText from '../AppText';
import BulletList from '../BulletList';
import Card from '../Card';
import TextField from '../Form/TextField';
import Touchable from '../Touchable';
import SuggestButton from './SuggestButton';
import type { StepProps } from './thoughtSteps';
import TintedPanel from './TintedPanel';

export default function BalancedThoughtStep({ form, help }: StepProps): ReactElement {
  const { traps = [], balancedThought = '' } = form.values;
  const { suggestedReframes } = help;
  const field = form.getFieldProps('balancedThought');
  const prompts =
    traps.length > 0 ? traps.map(trap => THINKING_TRAPS[trap].prompt) : [REALISTIC_THOUGHT_PROMPT];
  return (
    <>
      <TextField
        label="A fairer thought"
        isLabelHidden
        multiline
        placeholder="This is hard, and…"
        {...field}
      />
      {suggestedReframes.length === 0 && <SuggestButton label="Suggest some wording" help={help} />}
      {suggestedReframes
        .filter(text => !balancedThought.includes(text))
        .map(text => (
          <Touchable key={text} onPress={() => field.onChange(`${balancedThought} ${text}`.trim())}>
            <TintedPanel label="AI suggestion · tap to add and edit">
              <AppText>{text}</AppText>
            </TintedPanel>
          </Touchable>
        ))}
      <Card title="Ask yourself" icon="lightbulb-outline">
        <BulletList items={prompts} />
      </Card>
    </>
  );
}
