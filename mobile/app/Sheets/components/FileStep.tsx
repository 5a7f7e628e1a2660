import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/context/LocaleContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { hasErrorCode } from '@/services/api/errors';
import { shareFile } from '@/services/device/documents';
import { describeError } from '@/services/errorText';
import { EXPORT_FORMATS, type ExportFormat } from '@midmak/domain/contract/exports';
import type { RejectedSheet } from '../useImportFlow';

interface FileStepProps {
  rejection: RejectedSheet | undefined;
  onReadAs: (rejection: RejectedSheet, encoding: string) => void;
}

function ExportButton({ format }: { format: ExportFormat }): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { api } = useSession();
  const download = useAction(async () =>
    shareFile(await api.callRoute('exportProducts', { format, language }), `products.${format}`),
  );
  return (
    <Button
      grow
      compact
      variant="secondary"
      icon="download-outline"
      label={t(`sheets.format.${format}`)}
      isPending={download.isPending}
      onPress={download.run}
    />
  );
}

export function FileStep({ rejection, onReadAs }: FileStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {rejection && (
        <Column gap={8}>
          <Notice tone="red" message={describeError(t, rejection.error)} />
          {hasErrorCode(rejection.error, 'file_not_utf8') && (
            <Button
              compact
              label={t('sheets.readAsWindowsArabic')}
              onPress={() => onReadAs(rejection, 'windows-1256')}
            />
          )}
        </Column>
      )}
      <Section icon="cloud-upload" title={t('sheets.importTitle')} gap={8}>
        <AppText>{t('sheets.importExplanation')}</AppText>
        <AppText color="secondary">{t('sheets.importRules')}</AppText>
      </Section>
      <Section icon="cloud-download" title={t('sheets.exportTitle')} gap={12}>
        <AppText color="secondary">{t('sheets.exportExplanation')}</AppText>
        <Row wrap>
          {EXPORT_FORMATS.map((format) => (
            <ExportButton key={format} format={format} />
          ))}
        </Row>
      </Section>
    </>
  );
}
