import { memo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SectionHeading } from '@/components/Card';
import { ChipRow } from '@/components/ChipRow';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { FileSourceSheet } from '@/components/media/FileSourceSheet';
import { Photo } from '@/components/media/Photo';
import { StepMarker } from '@/components/StepMarker';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { usePhotoUri } from '@/hooks/queries/files';
import { LIMITS } from '@midmak/domain/contract/limits';
import type { ProductForm } from './productForm';

const TILE_SIZE = 120;

interface PhotoTileProps {
  photoId: string;
  number: number;
  onRemove: () => void;
  onMakeFirst: () => void;
}

function PhotoTile({ photoId, number, onRemove, onMakeFirst }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Photo uri={usePhotoUri(photoId, 'thumbnail')} size={TILE_SIZE} />
      <View style={styles.number}>
        <StepMarker state="current" number={number} />
      </View>
      <Column justify="space-between" style={styles.actions}>
        <IconButton
          variant="danger"
          icon="close"
          label={t('products.removePhoto', { number })}
          onPress={onRemove}
        />
        {number > 1 && (
          <IconButton
            icon="star-outline"
            label={t('products.makeMainPhoto', { number })}
            onPress={onMakeFirst}
          />
        )}
      </Column>
    </View>
  );
}

export const PhotosSection = memo(function PhotosSection({
  control,
}: Pick<ProductForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const [isAdding, setIsAdding] = useState(false);
  const {
    field: { value: photoIds, onChange },
    fieldState,
  } = useController({ control, name: 'photoIds' });
  const freeCount = LIMITS.productPhotos - photoIds.length;
  const omitPhoto = (photoId: string): string[] => photoIds.filter((id) => id !== photoId);

  return (
    <Column gap={12}>
      <SectionHeading icon="images" title={t('productFields.photoIds')} />
      <ChipRow>
        {freeCount > 0 && (
          <Touchable
            onPress={() => setIsAdding(true)}
            style={[
              styles.addTile,
              photoIds.length === 0 && styles.onlyTile,
              { borderColor: fieldState.error ? colors.red : colors.accent },
            ]}
          >
            <Icon name="add-circle" size={32} />
            <AppText variant="label" color="accent" align="center" maxFontSizeMultiplier={1.3}>
              {t('media.addPhoto')}
            </AppText>
            <AppText variant="caption" color="secondary" direction="ltr" maxFontSizeMultiplier={1.3}>
              {photoIds.length}/{LIMITS.productPhotos}
            </AppText>
          </Touchable>
        )}
        {photoIds.map((id, index) => (
          <PhotoTile
            key={id}
            photoId={id}
            number={index + 1}
            onRemove={() => onChange(omitPhoto(id))}
            onMakeFirst={() => onChange([id, ...omitPhoto(id)])}
          />
        ))}
      </ChipRow>
      {isAdding && (
        <FileSourceSheet
          title={t('media.addPhoto')}
          maxCount={freeCount}
          onAdd={(files) => onChange([...photoIds, ...files.map((file) => file.id)])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  number: { position: 'absolute', top: 8, start: 8 },
  actions: { position: 'absolute', top: 0, bottom: 0, end: 0 },
  onlyTile: { flexGrow: 1 },
  addTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
});
