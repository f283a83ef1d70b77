import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { RADII } from '../../constants/theme';
import type { PhotoInput } from '../../hooks/dailyCare/usePhotoInput';
import { createThemedStyles } from '../../hooks/useTheme';
import Banner from '../Banner';
import Button from '../Button';
import FieldFrame from '../Form/FieldFrame';
import Stack from '../Stack';

export default function PhotoField({ photo }: { photo: PhotoInput }): ReactElement {
  const styles = useStyles();
  const { uri, isOnAnotherPhone, error, pickPhoto, removePhoto } = photo;
  return (
    <FieldFrame label="Photo" hint="Optional. It is kept on this phone only." error={error}>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          accessible
          aria-label="Photo of this entry"
          resizeMode="contain"
          style={styles.photo}
        />
      )}
      {isOnAnotherPhone && (
        <Banner
          tone="neutral"
          icon="image-off-outline"
          message="This photo is only on the phone that added it."
        />
      )}
      {uri !== undefined || isOnAnotherPhone ? (
        <Button label="Remove photo" icon="close" variant="dangerText" onPress={removePhoto} />
      ) : (
        <Stack row gap="sm" align="stretch">
          <Button
            fill
            label="Camera"
            icon="camera-outline"
            variant="secondary"
            onPress={() => pickPhoto('camera')}
          />
          <Button
            fill
            label="Library"
            icon="image-outline"
            variant="secondary"
            onPress={() => pickPhoto('library')}
          />
        </Stack>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADII.control,
    backgroundColor: colors.raised,
  },
}));
