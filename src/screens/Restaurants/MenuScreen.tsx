import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_MENU_DISH_COUNT, MAX_MENU_LENGTH } from '../../../domain/contracts/aiModules';
import AiSubmitBar from '../../components/Form/AiSubmitBar';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import TextField from '../../components/Form/TextField';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen/Screen';
import Stack from '../../components/Stack';
import { useToast } from '../../context/ToastContext';
import { useAnalyseMenu, useReadMenuPhoto } from '../../hooks/aiModules/useMenuAnalysis';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function MenuScreen({ navigation }: ScreenProps<'Menu'>): ReactElement {
  const showToast = useToast();
  const draft = useDraft<string>('menu');
  const text = draft.value ?? '';
  const readPhoto = useReadMenuPhoto(photoText => draft.setValue(`${text}\n\n${photoText}`.trim()));
  const analysis = useAnalyseMenu(dishes => {
    if (navigation.isFocused()) navigation.navigate('MenuResult', { menuText: text, dishes });
  });
  const form = {
    submit: () => analysis.run(text),
    isSubmitting: analysis.isPending,
    submitError: analysis.error,
  };

  function clearMenu(): void {
    draft.setValue(undefined);
    showToast({
      message: 'Menu cleared',
      action: { label: 'Undo', onPress: () => draft.setValue(text) },
    });
  }

  return (
    <Screen title="Check a menu" footer={<AiSubmitBar form={form} label="Rate the dishes" />}>
      <Stack row gap="sm" align="stretch">
        <Button
          label="Camera"
          icon="camera-outline"
          variant="secondary"
          fill
          onPress={() => readPhoto.run('camera')}
        />
        <Button
          label="Photos"
          icon="image-outline"
          variant="secondary"
          fill
          onPress={() => readPhoto.run('library')}
        />
      </Stack>
      <Banner tone="danger" message={readPhoto.error} />
      {readPhoto.isPending ? (
        <LoadingState label="Reading the menu on your phone…" />
      ) : (
        <>
          <TextField
            label="Menu text"
            hint={`Up to ${MAX_MENU_DISH_COUNT} dishes and ${MAX_MENU_LENGTH} characters. Photograph one column at a time.`}
            placeholder="Paste or type the dishes"
            multiline
            style={styles.text}
            value={text}
            onChange={draft.setValue}
          />
          {text !== '' && <Button label="Clear the menu" variant="text" onPress={clearMenu} />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { height: 240 } });
