import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resource } from '@/hooks/queries/resource';
import { hasErrorCode } from '@/services/api/errors';
import { EmptyState, ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface PlaceholderProps {
  resource: Resource<unknown>;
  rowCount?: number;
  hasThumbnail?: boolean;
}

/** What is shown for a resource with no data: it is loading, has failed or does not exist. */
export function Placeholder({ resource, ...skeleton }: PlaceholderProps): ReactNode {
  const { t } = useTranslation();
  // A read fails validation when its link holds a malformed id.
  const isMissing =
    hasErrorCode(resource.error, 'not_found') || hasErrorCode(resource.error, 'validation_failed');
  if (resource.data === null || isMissing) {
    return (
      <EmptyState
        icon="file-tray-outline"
        tone="grey"
        title={t('common.notFound')}
        message={t('errors.not_found')}
      />
    );
  }
  return resource.error ? (
    <ErrorState error={resource.error} onRetry={resource.refresh} />
  ) : (
    <Skeleton {...skeleton} />
  );
}
