import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { Card } from '../Card';
import { Column, Row } from '../Layout';

const LINE_WIDTHS = ['75%', '35%', '55%'] as const;

export function Skeleton({
  rowCount = 5,
  hasThumbnail,
}: {
  rowCount?: number;
  hasThumbnail?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useAppearance().colors.panel };
  return (
    <Column gap={8} accessible role="progressbar" aria-label={t('common.loading')} testID="skeleton">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            {hasThumbnail && <View style={[styles.thumbnail, fill]} />}
            <Column grow gap={12}>
              {LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.line, fill, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 60, borderRadius: RADIUS.thumbnail },
  line: { height: 14, borderRadius: 7 },
});
