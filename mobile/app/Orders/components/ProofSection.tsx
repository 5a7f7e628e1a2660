import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Row } from '@/components/Layout';
import { FileSourceSheet } from '@/components/media/FileSourceSheet';
import { ZoomablePhoto } from '@/components/media/ZoomablePhoto';
import { useLocalFileUri, useSignedUrl } from '@/hooks/queries/files';

const PHOTO_SIZE = 120;

interface ProofPickerProps {
  fileId: string | undefined;
  onChange: (fileId: string | undefined) => void;
}

export function ProofPicker({ fileId, onChange }: ProofPickerProps): ReactNode {
  const { t } = useTranslation();
  const uri = useLocalFileUri(fileId);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Section icon="camera" title={t('orders.proof')} gap={12}>
      {fileId ? (
        <Row wrap justify="space-between">
          <ZoomablePhoto uri={uri} label={t('orders.proof')} size={PHOTO_SIZE} />
          <Button
            compact
            variant="danger"
            icon="trash-outline"
            label={t('orders.removeProof')}
            onPress={() => onChange(undefined)}
          />
        </Row>
      ) : (
        <>
          <AppText variant="caption" color="secondary">
            {t('orders.proofHint')}
          </AppText>
          <Button
            compact
            variant="secondary"
            icon="camera-outline"
            label={t('media.addPhoto')}
            onPress={() => setIsPicking(true)}
          />
        </>
      )}
      {isPicking && (
        <FileSourceSheet
          title={t('orders.proof')}
          maxCount={1}
          onAdd={([file]) => onChange(file?.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

export function SavedProof({ uploadId }: { uploadId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section icon="camera" title={t('orders.proof')}>
      <ZoomablePhoto uri={useSignedUrl(uploadId)} label={t('orders.proof')} size={PHOTO_SIZE} />
    </Section>
  );
}
