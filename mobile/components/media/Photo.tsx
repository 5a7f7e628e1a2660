import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { Icon } from '../Icon';

/** A square photo. The icon behind it shows while it loads, or when there is none. */
export function Photo({ uri, size }: { uri: string | undefined; size: number }): ReactNode {
  const { colors } = useAppearance();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, backgroundColor: colors.panel }]}>
      <Icon name="image-outline" size={24} color="secondary" />
      {uri ? (
        <Image
          source={uri}
          recyclingKey={uri}
          alt=""
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
  },
});
