import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export interface Change {
  label: string;
  /** Absent for a new value. */
  before?: string;
  after: string;
}

export function ChangeLine({ label, before, after }: Change): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.line}>
      <AppText variant="caption" color="secondary" style={styles.label}>
        {label}
      </AppText>
      <Row wrap style={styles.line}>
        {before !== undefined && (
          <>
            <AppText
              variant="caption"
              color="secondary"
              numberOfLines={2}
              accessibilityHint={t('common.previousValue')}
            >
              {before}
            </AppText>
            <Icon name="arrow-forward" size={14} color="secondary" />
          </>
        )}
        <AppText variant="label" numberOfLines={2}>
          {after}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0, maxWidth: '100%' }, label: { flexGrow: 1 } });
