import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { OfflineReason } from '@/components/screen/OfflineReason';
import { useIsOnline } from '@/context/RuntimeContext';
import type { ImportFlow } from '../useImportFlow';

function StepButtons({
  flow: { state, setState, pickFile, readFile, apply },
}: {
  flow: ImportFlow;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = !useIsOnline();

  switch (state.step) {
    case 'file':
      return (
        <Button
          grow
          icon="folder-open-outline"
          label={t('sheets.chooseFile')}
          disabled={isOffline}
          isPending={readFile.isPending}
          onPress={pickFile.run}
        />
      );
    case 'columns': {
      const { sheet } = state;
      const showPreview = (): unknown =>
        sheet.isStale
          ? readFile.run(sheet.document, sheet.options, 'preview')
          : setState({ step: 'preview', sheet });
      return (
        <>
          <Button
            grow
            label={t('common.preview')}
            disabled={isOffline}
            isPending={readFile.isPending}
            onPress={showPreview}
          />
          <Button
            variant="secondary"
            label={t('sheets.otherFile')}
            disabled={readFile.isPending}
            onPress={pickFile.run}
          />
        </>
      );
    }
    case 'preview': {
      const { id, counts } = state.sheet.preview;
      return (
        <>
          <Button
            grow
            label={t('common.apply')}
            disabled={isOffline || counts.create + counts.update === 0}
            isPending={apply.isPending}
            onPress={() => apply.run(id)}
          />
          <Button
            variant="secondary"
            label={t('sheets.editColumns')}
            disabled={apply.isPending}
            onPress={() => setState({ ...state, step: 'columns' })}
          />
        </>
      );
    }
    case 'done': {
      const view = state.result.counts.create > 0 ? 'draft' : undefined;
      const showProducts = (): void =>
        navigation.navigate('Tabs', { screen: 'Products', params: { view } }, { pop: true });
      return (
        <Button grow label={t(view ? 'sheets.showDrafts' : 'sheets.showProducts')} onPress={showProducts} />
      );
    }
  }
}

export function ImportFooter({ flow }: { flow: ImportFlow }): ReactNode {
  const { t } = useTranslation();
  const { uploadProgress } = flow;
  return (
    <>
      <OfflineReason />
      {uploadProgress !== null && (
        <ProgressBar
          fraction={uploadProgress}
          label={t(uploadProgress < 1 ? 'sheets.uploading' : 'sheets.reading')}
        />
      )}
      <Row wrap>
        <StepButtons flow={flow} />
      </Row>
    </>
  );
}
