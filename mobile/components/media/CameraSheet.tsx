import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import type { PickedImage } from '@/services/device/media';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';

/** A camera reports that it is ready slightly before it has a frame. */
const FIRST_FRAME_DELAY_MS = 400;

interface CameraSheetProps {
  onCapture: (image: PickedImage) => void;
  onClose: () => void;
}

export function CameraSheet({ onCapture, onClose }: CameraSheetProps): ReactNode {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const capture = useAction(async () => {
    const image = await camera.current?.takePictureAsync();
    if (image) onCapture(image);
  });

  return (
    <Sheet
      title={t('media.camera')}
      onClose={onClose}
      footer={
        <Button
          icon="camera"
          label={t('media.capture')}
          disabled={state !== 'ready'}
          isPending={capture.isPending}
          onPress={capture.run}
        />
      }
    >
      {state === 'failed' ? (
        <Notice tone="red" message={t('media.cameraFailed')} />
      ) : (
        <View style={styles.frame}>
          <CameraView
            ref={camera}
            style={StyleSheet.absoluteFill}
            onCameraReady={() =>
              setTimeout(
                () => setState((current) => (current === 'starting' ? 'ready' : current)),
                FIRST_FRAME_DELAY_MS,
              )
            }
            onMountError={() => setState('failed')}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 3 / 4,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
});
