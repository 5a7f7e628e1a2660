import type { TFunction } from 'i18next';
import { ApiError } from '@midmak/domain/contract/errors';
import type { ValueError } from '@midmak/domain/contract/validation';
import { NetworkError } from './api/errors';
import { formatNumber } from './format';

export function describeValueError(t: TFunction, { code, limit, orderNumbers }: ValueError): string {
  if (code === 'file_too_large' && limit) return t('errors.fileSizeLimit', { megabytes: limit / 2 ** 20 });
  const text = t(`errors.${code}`, {
    limit: formatNumber(limit ?? ''),
    defaultValue: t('errors.unexpected'),
  });
  if (!orderNumbers?.length) return text;
  return `${text} ${t('errors.reservingOrders', { numbers: orderNumbers.join(t('common.listSeparator')) })}`;
}

export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t('errors.network');
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  const causes = error.fields.length > 0 ? error.fields : [error];
  return [...new Set(causes.map((cause) => describeValueError(t, cause)))].join('\n');
}
