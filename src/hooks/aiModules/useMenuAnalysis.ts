import { Keyboard } from 'react-native';
import { analyseMenuContract, type MenuDish } from '../../../domain/contracts/aiModules';
import { usePorts } from '../../context/RuntimeContext';
import { checkAttachment } from '../../helpers/attachment.helper';
import { readImageText } from '../../services/documentText.service';
import { useAction, type Action } from '../useAction';
import { useRequiredAi } from './useRequiredAi';

/** Reads a photo's text on the phone. The photo is neither kept nor sent. */
export function useReadMenuPhoto(onRead: (text: string) => void): Action<['camera' | 'library']> {
  const { filePicker, textReader } = usePorts();
  return useAction(async source => {
    const file = await filePicker.pickPhoto(source);
    if (!file) return;
    try {
      await checkAttachment(file, ['jpg', 'png']);
      onRead(await readImageText(textReader, file.uri));
    } finally {
      await file.release();
    }
  });
}

export function useAnalyseMenu(onAnalysed: (dishes: MenuDish[]) => void): Action<[text: string]> {
  const callAi = useRequiredAi();
  return useAction(async text => {
    Keyboard.dismiss();
    const { dishes } = await callAi(analyseMenuContract, { text });
    onAnalysed(dishes);
  });
}
