import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Photo } from '@/components/media/Photo';
import { Touchable } from '@/components/Touchable';
import { usePhotoUri } from '@/hooks/queries/files';
import { useWarehouseName } from '@/hooks/queries/warehouses';
import { useFieldFormatter } from '@/hooks/useFieldFormatter';
import { useFormatter } from '@/hooks/useFormatter';
import { formatNumber, formatSignedNumber, isolateText } from '@/services/format';
import {
  getRebasedQuantity,
  resolveFieldConflict,
  resolveLineConflict,
} from '@/services/offline/resolveConflict';
import type { ProductState, ProductUpdate } from '@midmak/domain/contract/products';
import type { FieldConflict, LineConflict } from '@midmak/domain/rules/productConflicts';
import { getOrCreateStockLine } from '@midmak/domain/rules/stockLines';
import { findQuantityErrors } from '@midmak/domain/rules/stockWrites';

interface ChoicesProps<Conflict> {
  conflict: Conflict;
  /** The server's copy. */
  product: ProductState;
  update: ProductUpdate;
  onResolve: (update: ProductUpdate) => void;
}

function Choice({
  label,
  onPress,
  children,
}: PropsWithChildren<{ label: string; onPress: () => void }>): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Panel>
        <Row>
          <Column grow gap={2}>
            <AppText variant="captionStrong" color="accent">
              {label}
            </AppText>
            {children}
          </Column>
          <Icon name="chevron-forward" color="secondary" />
        </Row>
      </Panel>
    </Touchable>
  );
}

export function LineChoices({ conflict, product, update, onResolve }: ChoicesProps<LineConflict>): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const warehouse = isolateText(useWarehouseName()(conflict.warehouseId));
  const { kind, requested } = conflict;
  const expected = conflict.expected ?? 0;
  const current = conflict.current ?? 0;
  const rebased = getRebasedQuantity(conflict);
  const rebasedLine = { ...getOrCreateStockLine(product, conflict.warehouseId, []), quantity: rebased };

  const renderChoice = (label: string, value: number | undefined): ReactNode => (
    <Choice label={label} onPress={() => onResolve(resolveLineConflict(update, conflict, value))}>
      <AppText variant="figure">{formatQuantity(value ?? current, product.unit)}</AppText>
    </Choice>
  );

  return (
    <>
      <AppText color="secondary">
        {t(`conflict.${kind}`, {
          warehouse,
          expected: formatNumber(expected),
          requested: formatNumber(requested),
          current: formatNumber(current),
        })}
      </AppText>
      {renderChoice(t('conflict.keepCurrent'), undefined)}
      {kind === 'quantity' &&
        rebased !== current &&
        rebased !== requested &&
        findQuantityErrors(rebasedLine, conflict.path).length === 0 &&
        renderChoice(
          t('conflict.applyDifference', { difference: formatSignedNumber(requested - expected) }),
          rebased,
        )}
      {renderChoice(t('conflict.useMine'), requested)}
    </>
  );
}

function Thumbnail({ photoId }: { photoId: string }): ReactNode {
  return <Photo uri={usePhotoUri(photoId, 'thumbnail')} size={48} />;
}

export function FieldChoices({
  conflict,
  product,
  update,
  onResolve,
}: ChoicesProps<FieldConflict>): ReactNode {
  const { t } = useTranslation();
  const formatField = useFieldFormatter();
  const sides = [
    { choice: 'server', label: t('conflict.keepCurrent'), fields: product },
    { choice: 'local', label: t('conflict.useMine'), fields: update },
  ] as const;

  return (
    <>
      <AppText color="secondary">
        {t('conflict.field', { field: t(`productFields.${conflict.path}`) })}
      </AppText>
      {sides.map(({ choice, label, fields }) => (
        <Choice
          key={choice}
          label={label}
          onPress={() => onResolve(resolveFieldConflict(update, conflict, product, choice))}
        >
          <AppText variant="subtitle">{formatField(fields, conflict.path)}</AppText>
          {conflict.path === 'photoIds' && (
            <Row wrap>
              {fields.photoIds?.map((id) => (
                <Thumbnail key={id} photoId={id} />
              ))}
            </Row>
          )}
        </Choice>
      ))}
    </>
  );
}
