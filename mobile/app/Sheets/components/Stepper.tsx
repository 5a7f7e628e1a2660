import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { StepMarker, type StepState } from '@/components/StepMarker';
import { useAppearance } from '@/context/AppearanceContext';
import { IMPORT_STEPS, type ImportState } from '../useImportFlow';

function getStepState(index: number, currentIndex: number): StepState {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'upcoming';
}

export function Stepper({ step }: Pick<ImportState, 'step'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const currentIndex = step === 'done' ? IMPORT_STEPS.length : IMPORT_STEPS.indexOf(step);
  return (
    <Card>
      <Row>
        {IMPORT_STEPS.map((name, index) => (
          <Row key={name} style={index > 0 && styles.laterStep}>
            {index > 0 && (
              <Column
                grow
                style={{ height: 2, backgroundColor: index <= currentIndex ? colors.accent : colors.panel }}
              />
            )}
            <StepMarker number={index + 1} state={getStepState(index, currentIndex)} />
            <AppText
              variant="captionStrong"
              color={index <= currentIndex ? 'text' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {t(`sheets.step.${name}`)}
            </AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ laterStep: { flexGrow: 1 } });
