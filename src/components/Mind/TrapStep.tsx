import type { ReactElement } from 'react';
import { thinkingTrapSchema, type ThinkingTrap } from '../../../domain/records/kinds/mind';
import { THINKING_TRAPS } from '../../data/thinkingTraps';
import { formatTraps } from '../../helpers/thoughtJournal.helper';
import type { Option } from '../../types/option.type';
import Banner from '../Banner';
import { MultiChoiceField } from '../Form/ChoiceField';
import SuggestButton from './SuggestButton';
import type { StepProps } from './thoughtSteps';

function describeSuggestion(traps: ThinkingTrap[]): string {
  return traps.length === 0
    ? 'The AI saw no trap here. The thought may simply be hard and true.'
    : `These might fit: ${formatTraps(traps)}. You decide.`;
}

/** Suggested traps move to the top; the full list always stays. */
export default function TrapStep({ form, help }: StepProps): ReactElement {
  const { suggestedTraps } = help;
  const options = [...new Set([...(suggestedTraps ?? []), ...thinkingTrapSchema.options])].map(
    (trap): Option<ThinkingTrap> => {
      const { name, meaning, example } = THINKING_TRAPS[trap];
      return {
        value: trap,
        label: name,
        description: `${meaning}\n“${example}”`,
        icon: suggestedTraps?.includes(trap) ? 'creation' : undefined,
      };
    },
  );
  return (
    <>
      {suggestedTraps ? (
        <Banner tone="safe" icon="creation" message={describeSuggestion(suggestedTraps)} />
      ) : (
        <SuggestButton label="Suggest likely traps" help={help} />
      )}
      <MultiChoiceField
        label="Thinking traps"
        isLabelHidden
        appearance="cards"
        options={options}
        {...form.getFieldProps('traps')}
      />
    </>
  );
}
