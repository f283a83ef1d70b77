import { useMemo, useState, type ReactElement } from 'react';
import { capitaliseText, suggestFoods } from '../../../domain/food';
import { useFoodQuery } from '../../hooks/food/useFoodQuery';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import SearchField from '../Form/SearchField';
import Icon from '../Icon';
import Stack from '../Stack';
import Touchable from '../Touchable';

export default function FoodSearch(): ReactElement {
  const { text, error, setText, submitQuery } = useFoodQuery();
  const [isTyping, setIsTyping] = useState(false);
  const suggestions = useMemo(() => (isTyping ? suggestFoods(text) : []), [isTyping, text]);

  function changeText(value: string, isTyped: boolean): void {
    setText(value);
    setIsTyping(isTyped);
  }

  function handleSubmit(): void {
    setIsTyping(false);
    submitQuery();
  }

  return (
    <Stack gap="sm">
      <SearchField
        label="Food or meal"
        placeholder="A food, drink or whole meal"
        autoCorrect={false}
        value={text}
        error={error}
        onChange={value => changeText(value, true)}
        onSubmitEditing={handleSubmit}
      />
      {suggestions.length > 0 && (
        <Card variant="rows">
          {suggestions.map(({ name, completedText }) => (
            <Touchable
              key={name}
              aria-label={`Complete with ${name}`}
              onPress={() => changeText(completedText, false)}
            >
              <Stack row>
                <AppText fill>{capitaliseText(name)}</AppText>
                <Icon name="arrow-top-left" size={18} color="muted" />
              </Stack>
            </Touchable>
          ))}
        </Card>
      )}
      <Button label="Check" onPress={handleSubmit} />
    </Stack>
  );
}
