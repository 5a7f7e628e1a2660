import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SectionCard, SectionHeading } from '@/components/Card';
import { Row } from '@/components/Layout';
import { useProductCount } from '@/hooks/queries/products';
import { useWarehouses } from '@/hooks/queries/warehouses';

/** Shown until the store has both a warehouse and a product. */
export function FirstSteps(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const needsWarehouse = useWarehouses().data?.length === 0;
  const needsProduct = useProductCount({}).data === 0;
  if (!needsWarehouse && !needsProduct) return null;

  return (
    <SectionCard gap={12}>
      <SectionHeading icon="construct" title={t('home.firstStepsTitle')} />
      <AppText color="secondary">
        {t(needsWarehouse ? 'home.firstWarehouseHint' : 'home.firstProductHint')}
      </AppText>
      <Row wrap>
        {needsWarehouse && (
          <Button
            grow
            compact
            icon="business-outline"
            label={t('warehouses.add')}
            onPress={() => navigate('NewWarehouse')}
          />
        )}
        <Button
          grow
          compact
          variant={needsWarehouse ? 'secondary' : 'primary'}
          icon="cube-outline"
          label={t('products.add')}
          onPress={() => navigate('NewProduct')}
        />
        {!needsWarehouse && (
          <Button
            grow
            compact
            variant="secondary"
            icon="document-attach-outline"
            label={t('home.importSheet')}
            onPress={() => navigate('ImportExport')}
          />
        )}
      </Row>
    </SectionCard>
  );
}
