import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { showDialog } from '@/services/feedback';
import type { ScreenProps } from '../navigation/routes';
import { ColumnsStep } from './components/ColumnsStep';
import { FileStep } from './components/FileStep';
import { ImportFooter } from './components/ImportFooter';
import { PreviewStep, ResultStep } from './components/ReportSteps';
import { Stepper } from './components/Stepper';
import { useImportFlow } from './useImportFlow';

export function ImportExportScreen({ navigation }: ScreenProps<'ImportExport'>): ReactNode {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const { state } = flow;

  usePreventRemove('sheet' in state, async ({ data }) => {
    const choice = await showDialog({
      title: t('sheets.leaveTitle'),
      message: t('sheets.leaveMessage'),
      cancelLabel: t('sheets.stay'),
      choices: [{ id: 'leave', label: t('sheets.leave'), variant: 'danger' }],
    });
    if (choice) navigation.dispatch(data.action);
  });

  return (
    <Screen
      title={t('sheets.title')}
      subtitle={'sheet' in state ? state.sheet.document.name : undefined}
      footer={<ImportFooter flow={flow} />}
    >
      <ScrollBody key={state.step}>
        <Stepper step={state.step} />
        {state.step === 'file' && (
          <FileStep
            rejection={state.rejection}
            onReadAs={({ document, options }, encoding) =>
              flow.readFile.run(document, { ...options, encoding }, 'columns')
            }
          />
        )}
        {state.step === 'columns' && <ColumnsStep sheet={state.sheet} flow={flow} />}
        {state.step === 'preview' && <PreviewStep {...state.sheet} />}
        {state.step === 'done' && <ResultStep result={state.result} />}
      </ScrollBody>
    </Screen>
  );
}
