import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Card';
import { ChangeLine } from '@/components/ChangeLine';
import { ExpandableList } from '@/components/ExpandableList';
import { Notice } from '@/components/Notice';
import { useFieldFormatter } from '@/hooks/useFieldFormatter';
import { useFormatter } from '@/hooks/useFormatter';
import { describeValueError } from '@/services/errorText';
import { isolateText } from '@/services/format';
import type { BulkEdit } from '@midmak/domain/contract/bulkEdits';
import { isSameFieldValue } from '@midmak/domain/rules/productUpdates';

const EDITED_FIELDS = ['price', 'compareAtPrice', 'status', 'photoIds'] as const;

export function BulkRows({ edit }: { edit: BulkEdit }): ReactNode {
  const { t } = useTranslation();
  const { getProductName } = useFormatter();
  const formatField = useFieldFormatter();

  return (
    <>
      <ExpandableList
        items={edit.skipped}
        totalCount={edit.counts.skipped}
        renderItem={(product) => (
          <Notice
            tone="amber"
            message={`${isolateText(getProductName(product))}\n${describeValueError(t, product)}`}
          />
        )}
      />
      <ExpandableList
        items={edit.rows}
        totalCount={edit.counts.changed}
        renderItem={({ before, after, ...product }) => (
          <Panel gap={2}>
            <AppText variant="label" direction="auto">
              {getProductName(product)}
            </AppText>
            {EDITED_FIELDS.filter((name) => !isSameFieldValue(before[name], after[name])).map((name) => (
              <ChangeLine
                key={name}
                label={t(`productFields.${name}`)}
                before={formatField(before, name)}
                after={formatField(after, name)}
              />
            ))}
          </Panel>
        )}
      />
    </>
  );
}
