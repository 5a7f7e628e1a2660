import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER, MAX_HEADER_TEXT_SCALE, TOUCH_TARGET } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** A tab has a large title at the start. Any other screen has a back arrow and a centred title. */
  isTab?: boolean;
}

export function Header({ title, subtitle, actions, isTab }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const navigation = useNavigation();
  const textProps = {
    align: isTab ? 'start' : 'center',
    direction: 'auto',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_HEADER_TEXT_SCALE,
  } as const;

  return (
    <Row gap={4} style={[styles.header, isTab && styles.tabHeader, { borderColor: colors.hairline }]}>
      {!isTab && (
        <Row style={styles.side}>
          {navigation.canGoBack() && (
            <IconButton
              variant="plain"
              icon="arrow-back"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
        </Row>
      )}
      <Column grow>
        <AppText variant={isTab ? 'headline' : 'title'} role="heading" {...textProps}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary" {...textProps}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <Row gap={0} justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: 8, paddingVertical: 4, borderBottomWidth: 1 },
  tabHeader: { minHeight: 72, paddingStart: GUTTER, paddingEnd: 12 },
  side: { minWidth: TOUCH_TARGET },
});
