import { useMemo, useState, type ReactElement } from 'react';
import { capitaliseText, suggestFoods } from '../../../domain/food';
import { foodQuerySchema } from '../../../domain/records/kinds/food';
import { useOpenFoodCheck } from '../../hooks/food/useOpenFoodCheck';
import { useDraft } from '../../hooks/useDraft';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import SearchField from '../Form/SearchField';
import Icon from '../Icon';
import Stack from '../Stack';
import Touchable from '../Touchable';

export default function FoodSearch(): ReactElement {
  const openFoodCheck = useOpenFoodCheck();
  const { value: text = '', setValue: setText } = useDraft<string>('foodQuery');
  const [isTyping, setIsTyping] = useState(false);
  const [error, setError] = useState<string>();
  const suggestions = useMemo(() => (isTyping ? suggestFoods(text) : []), [isTyping, text]);

  function changeText(value: string, isTyped: boolean): void {
    setText(value);
    setIsTyping(isTyped);
    setError(undefined);
  }

  function submitQuery(): void {
    const result = foodQuerySchema.safeParse(text);
    setIsTyping(false);
    if (result.success) openFoodCheck(result.data);
    else setError(result.error.issues[0].message);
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
        onSubmitEditing={submitQuery}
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
      <Button label="Check" onPress={submitQuery} />
    </Stack>
  );
}
