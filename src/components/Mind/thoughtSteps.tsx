import type { ReactElement } from 'react';
import type { ReframeHelp } from '../../hooks/mind/useReframeHelp';
import type { ThoughtForm } from '../../hooks/mind/useThoughtRecordForm';
import { FEELING_OPTIONS } from '../../data/mindOptions';
import { getOptionLabel } from '../../helpers/option.helper';
import AppText from '../AppText';
import ChoiceField from '../Form/ChoiceField';
import ScaleField from '../Form/ScaleField';
import TextField from '../Form/TextField';
import BalancedThoughtStep from './BalancedThoughtStep';
import TintedPanel from './TintedPanel';
import TrapStep from './TrapStep';

export interface StepProps {
  form: ThoughtForm;
  help: ReframeHelp;
}

interface ThoughtStep {
  title: string;
  explanation: string;
  fields: Parameters<ThoughtForm['validateFields']>[0];
  /** Repeats the first thought above the inputs. */
  isThoughtShown?: boolean;
  renderInput(props: StepProps): ReactElement;
}

export const THOUGHT_STEPS: ThoughtStep[] = [
  {
    title: 'What happened?',
    explanation: 'Just the facts. Your words save as you type, so you can leave at any point.',
    fields: ['situation'],
    renderInput: ({ form }) => (
      <TextField
        label="What happened"
        isLabelHidden
        multiline
        placeholder="I cancelled dinner because of cramps"
        {...form.getFieldProps('situation')}
      />
    ),
  },
  {
    title: 'How did it feel?',
    explanation: 'Pick the strongest feeling.',
    fields: ['feeling', 'strengthBefore'],
    renderInput: ({ form }) => (
      <>
        <ChoiceField
          label="Feeling"
          isLabelHidden
          options={FEELING_OPTIONS}
          {...form.getFieldProps('feeling')}
        />
        <ScaleField label="Strength" max={100} step={5} {...form.getFieldProps('strengthBefore')} />
      </>
    ),
  },
  {
    title: 'What went through your mind?',
    explanation: 'Write the thought that stings most, however harsh it sounds.',
    fields: ['thought'],
    renderInput: ({ form }) => (
      <TextField
        label="The thought"
        isLabelHidden
        multiline
        placeholder="They must be fed up with me"
        {...form.getFieldProps('thought')}
      />
    ),
  },
  {
    title: 'Is there a trap in it?',
    explanation:
      'Symptoms and realistic fears are never traps. Look only at what the thought adds to them. Choosing none is fine.',
    fields: ['traps'],
    isThoughtShown: true,
    renderInput: props => <TrapStep {...props} />,
  },
  {
    title: 'What are the facts?',
    explanation: 'Give both sides a fair hearing, or skip this if you are tired.',
    fields: ['evidenceFor', 'evidenceAgainst'],
    isThoughtShown: true,
    renderInput: ({ form }) => (
      <>
        <TextField label="What supports it" multiline {...form.getFieldProps('evidenceFor')} />
        <TextField label="What doesn't fit" multiline {...form.getFieldProps('evidenceAgainst')} />
      </>
    ),
  },
  {
    title: 'What would be fairer?',
    explanation: "It doesn't have to be cheerful, only true and a little kinder.",
    fields: ['balancedThought'],
    isThoughtShown: true,
    renderInput: props => <BalancedThoughtStep {...props} />,
  },
  {
    title: 'How does it feel now?',
    explanation: "If nothing has shifted, that's an honest answer too.",
    fields: ['strengthAfter'],
    renderInput: ({ form, form: { values } }) => (
      <>
        <TintedPanel label="A fairer thought">
          <AppText numberOfLines={6}>{values.balancedThought}</AppText>
        </TintedPanel>
        <ScaleField
          label="Strength now"
          max={100}
          step={5}
          {...form.getFieldProps('strengthAfter')}
          value={values.strengthAfter ?? values.strengthBefore}
        />
        <AppText color="muted">
          When you began, you rated feeling{' '}
          {getOptionLabel(FEELING_OPTIONS, values.feeling).toLowerCase()} at {values.strengthBefore}
          .
        </AppText>
      </>
    ),
  },
];
