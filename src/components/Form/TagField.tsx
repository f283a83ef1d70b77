import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../../types/option.type';
import Chip from '../Chip';
import IconButton from '../IconButton';
import Stack from '../Stack';
import type { FieldLabelProps } from './FieldFrame';
import TextField from './TextField';

interface Props extends FieldProps<string[]>, FieldLabelProps {
  placeholder?: string;
  suggestions?: string[];
  isCommaSeparated?: boolean;
}

const EMPTY_INPUT = { text: '', tags: [] as string[] };

function includesIgnoringCase(tags: string[], candidate: string): boolean {
  return tags.some(tag => tag.toLowerCase() === candidate.toLowerCase());
}

/** Text that is typed but not yet added is part of `value`, so submitting the form never drops it. */
export default function TagField({
  value = [],
  onChange,
  suggestions = [],
  isCommaSeparated,
  ...fieldProps
}: Props): ReactElement {
  const [input, setInput] = useState(EMPTY_INPUT);
  const addedTags = value.filter(tag => !input.tags.includes(tag));
  const unusedSuggestions = suggestions.filter(
    suggestion => !includesIgnoringCase(value, suggestion),
  );
  const commitInput = (): void => setInput(EMPTY_INPUT);

  function handleTextChange(text: string): void {
    const parts = (isCommaSeparated ? text.split(/[,;]/) : [text]).map(part => part.trim());
    const tags = [...new Set(parts)].filter(
      part => part !== '' && !includesIgnoringCase(addedTags, part),
    );
    setInput({ text, tags });
    onChange([...addedTags, ...tags]);
  }

  return (
    <Stack gap="xs">
      <TextField
        {...fieldProps}
        value={input.text}
        onChange={handleTextChange}
        onSubmitEditing={commitInput}
        submitBehavior="submit"
        trailing={
          <IconButton
            icon="plus-circle"
            color="accent"
            label={`Add to ${fieldProps.label}`}
            disabled={input.text === ''}
            onPress={commitInput}
          />
        }
      />
      <Stack row wrap gap="none">
        {addedTags.map(tag => (
          <Chip
            key={tag}
            label={tag}
            icon="close"
            isSelected
            accessibilityLabel={`Remove ${tag}`}
            onPress={() => onChange(value.filter(other => other !== tag))}
          />
        ))}
        {unusedSuggestions.map(tag => (
          <Chip
            key={tag}
            label={tag}
            icon="plus"
            accessibilityLabel={`Add ${tag}`}
            onPress={() => onChange([...value, tag])}
          />
        ))}
      </Stack>
    </Stack>
  );
}
