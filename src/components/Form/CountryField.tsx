import { useState, type ReactElement } from 'react';
import { getCountryName, searchCountries } from '../../helpers/country.helper';
import type { FieldProps } from '../../types/option.type';
import AppText from '../AppText';
import ListRow from '../ListRow';
import FieldFrame, { type FieldLabelProps } from './FieldFrame';
import PickerButton from './PickerButton';
import SearchField from './SearchField';

const MAX_RESULT_COUNT = 5;

export default function CountryField({
  value,
  onChange,
  ...frameProps
}: FieldProps<string> & FieldLabelProps): ReactElement {
  // Undefined while the search is closed.
  const [query, setQuery] = useState<string>();
  const results = query ? searchCountries(query).slice(0, MAX_RESULT_COUNT) : [];

  function selectCountry(code: string): void {
    setQuery(undefined);
    onChange(code);
  }

  return (
    <FieldFrame {...frameProps}>
      {query === undefined ? (
        <PickerButton
          label={frameProps.label}
          icon="earth"
          valueText={value && getCountryName(value)}
          onPress={() => setQuery('')}
        />
      ) : (
        <SearchField
          label="Search countries"
          placeholder="Type a country"
          autoFocus
          autoCorrect={false}
          value={query}
          onChange={setQuery}
        />
      )}
      {results.map(code => (
        <ListRow key={code} title={getCountryName(code)} onPress={() => selectCountry(code)} />
      ))}
      {query && results.length === 0 ? (
        <AppText color="muted">No country starts like that. Try its English name.</AppText>
      ) : null}
    </FieldFrame>
  );
}
