import type { ReactElement } from 'react';
import { interpretAllergies } from '../../../domain/food/rules/interpretAllergies';
import PhraseRow from '../../components/PhraseRow';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen/Screen';
import { useProfile } from '../../context/AccountContext';
import { createAllergyScript, STAFF_SCRIPTS } from '../../data/staffScripts';

export default function StaffScriptsScreen(): ReactElement {
  const foodAllergies = interpretAllergies(useProfile().data.allergies).map(({ text }) => text);
  return (
    <Screen title="Cards for staff">
      <AppText color="muted">Read one out, or tap it to show it full screen.</AppText>
      {foodAllergies.length > 0 && <PhraseRow card={createAllergyScript(foodAllergies)} />}
      {STAFF_SCRIPTS.map(card => (
        <PhraseRow key={card.title} card={card} />
      ))}
    </Screen>
  );
}
