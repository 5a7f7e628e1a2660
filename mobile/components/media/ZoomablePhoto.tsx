import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../overlays/Sheet';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';

interface ZoomablePhotoProps {
  uri: string | undefined;
  label: string;
  size: number;
}

/** A photo that opens at full width. */
export function ZoomablePhoto({ uri, label, size }: ZoomablePhotoProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} disabled={!uri} onPress={() => setIsOpen(true)} style={styles.thumbnail}>
        <Photo uri={uri} size={size} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Image source={uri} accessibilityLabel={label} contentFit="contain" style={styles.image} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: 'flex-start' },
  image: { width: '100%', aspectRatio: 0.8 },
});
