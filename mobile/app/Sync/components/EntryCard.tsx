import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card, Panel } from '@/components/Card';
import { ChangeLine } from '@/components/ChangeLine';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { SyncBadge } from '@/components/ProductBadges';
import { useFormatter } from '@/hooks/useFormatter';
import { describeError } from '@/services/errorText';
import type { OutboxEntry } from '@/services/offline/edits';
import { ApiError } from '@midmak/domain/contract/errors';
import { useEditChanges } from '../useEditChanges';
import { EntryActions } from './EntryActions';

/** `isBlocked` is for an entry that waits behind a rejected one of the same product. */
export function EntryCard({ entry, isBlocked }: { entry: OutboxEntry; isBlocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime, getProductName } = useFormatter();
  const changes = useEditChanges(entry.edit);
  const { edit, error } = entry;
  const kind =
    edit.route === 'adjustStock' ? t(`stock.reason.${edit.input.reason}`) : t(`sync.kind.${edit.route}`);

  return (
    <Card testID="outbox-entry">
      <Column>
        <AppText variant="label" direction="auto">
          {getProductName(entry.product)}
        </AppText>
        <Row wrap gap={4} justify="space-between">
          {' '}
          <AppText
            variant="caption"
            color="secondary"
          >{`${kind} · ${formatRecentTime(entry.savedAt)}`}</AppText>
          <SyncBadge state={error ? 'failed' : 'queued'} />
        </Row>
      </Column>
      {changes.length > 0 && (
        <Panel gap={4}>
          {changes.map((change, index) => (
            <ChangeLine key={index} {...change} />
          ))}
        </Panel>
      )}
      {error && <Notice tone="red" message={describeError(t, new ApiError(error.code, error))} />}
      {isBlocked && (
        <AppText variant="caption" color="secondary">
          {t('sync.blocked')}
        </AppText>
      )}
      <EntryActions key={entry.idempotencyKey} entry={entry} />
    </Card>
  );
}
