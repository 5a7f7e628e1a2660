import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, SectionHeading } from '@/components/Card';
import { ChangeLine } from '@/components/ChangeLine';
import { ExpandableList } from '@/components/ExpandableList';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { EmptyState } from '@/components/states/EmptyState';
import { StatGrid } from '@/components/StatGrid';
import { useWarehouseName } from '@/hooks/queries/warehouses';
import { useFieldFormatter } from '@/hooks/useFieldFormatter';
import { useFormatter } from '@/hooks/useFormatter';
import { describeValueError } from '@/services/errorText';
import { formatNumber, isolateLtr } from '@/services/format';
import type {
  ImportCounts,
  ImportProblem,
  ImportResult,
  ImportSample,
  ValueChange,
} from '@midmak/domain/contract/imports';
import type { ParsedSheet } from '../useImportFlow';

function Counts({ counts }: { counts: ImportCounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatGrid
      stats={[
        { label: t('sheets.kind.create'), value: counts.create, color: 'green' },
        { label: t('sheets.kind.update'), value: counts.update, color: 'accent' },
        { label: t('common.unchanged'), value: counts.unchanged },
        { label: t('sheets.invalid'), value: counts.invalid, color: 'red' },
      ]}
    />
  );
}

function Problems({ title, problems }: { title: string; problems: ImportProblem[] }): ReactNode {
  const { t } = useTranslation();
  if (problems.length === 0) return null;
  return (
    <Column gap={12}>
      <SectionHeading icon="alert-circle" title={title} />
      <ExpandableList
        items={problems}
        renderItem={(problem) => (
          <Card gap={2} testID="import-problem">
            <AppText variant="label">{`${t('sheets.row', { row: problem.row })} · ${t(`productFields.${problem.path}`)}`}</AppText>
            {problem.value ? (
              <AppText color="secondary" direction="auto" numberOfLines={2}>
                {problem.value}
              </AppText>
            ) : null}
            <AppText variant="captionStrong" color="red">
              {describeValueError(t, problem)}
            </AppText>
          </Card>
        )}
      />
    </Column>
  );
}

function SampleCard({ sample }: { sample: ImportSample }): ReactNode {
  const { t } = useTranslation();
  const { getProductName } = useFormatter();
  const formatField = useFieldFormatter();
  const getWarehouseName = useWarehouseName();
  // A new product's name is already the card's title.
  const changes = sample.changes.filter(({ path }) => sample.kind === 'update' || path !== 'nameAr');

  function formatValue({ path }: ValueChange, value: string | null): string {
    if (path === 'quantity') return formatNumber(value ?? 0);
    const name = path === 'salePrice' ? 'price' : path;
    return formatField({ [name]: value }, name);
  }

  return (
    <Card gap={4}>
      <Row align="flex-start">
        <Column grow>
          <AppText variant="label" direction="auto">
            {getProductName(sample)}
          </AppText>
          <AppText
            variant="caption"
            color="secondary"
          >{`${t('sheets.row', { row: sample.row })} · ${isolateLtr(sample.sku)}`}</AppText>
        </Column>
        <Badge tone={sample.kind === 'create' ? 'green' : 'blue'} label={t(`sheets.kind.${sample.kind}`)} />
      </Row>
      {changes.map((change, index) => (
        <ChangeLine
          key={index}
          label={
            change.warehouseId ? getWarehouseName(change.warehouseId) : t(`productFields.${change.path}`)
          }
          before={sample.kind === 'update' ? formatValue(change, change.before) : undefined}
          after={formatValue(change, change.after)}
        />
      ))}
    </Card>
  );
}

export function PreviewStep({ preview, options }: ParsedSheet): ReactNode {
  const { t } = useTranslation();
  const { counts, samples, quantitiesLeftOut } = preview;
  const linksWarehouse =
    Boolean(options.warehouseId) || Object.values(preview.warehouseColumns).some(Boolean);
  return (
    <>
      <Column gap={12}>
        <Counts counts={counts} />
        {(quantitiesLeftOut || (counts.create > 0 && !linksWarehouse)) && (
          <Notice
            tone="amber"
            message={t(quantitiesLeftOut ? 'sheets.quantitiesLeftOut' : 'sheets.noWarehouse')}
          />
        )}
        <AppText variant="caption" color="secondary">
          {t('sheets.previewHint')}
        </AppText>
      </Column>
      <Problems title={t('sheets.problems')} problems={preview.problems} />
      {samples.length > 0 && (
        <Column gap={12}>
          <SectionHeading icon="eye" title={t('sheets.samples')} />
          <ExpandableList
            items={samples}
            totalCount={counts.create + counts.update}
            renderItem={(sample) => <SampleCard sample={sample} />}
          />
        </Column>
      )}
    </>
  );
}

export function ResultStep({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="checkmark"
        tone="green"
        title={t('sheets.done')}
        message={t(result.counts.create > 0 ? 'sheets.publishHint' : 'sheets.updatedHint')}
      />
      <Counts counts={result.counts} />
      <Problems title={t('sheets.skipped')} problems={result.skipped} />
    </>
  );
}
