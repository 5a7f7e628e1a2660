import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Section } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { StepMarker, type StepState } from '@/components/StepMarker';
import { useAppearance } from '@/context/AppearanceContext';
import { useFormatter } from '@/hooks/useFormatter';
import {
  PLATFORM_ACTOR,
  type OrderDetail,
  type OrderStatus,
  type StatusEvent,
} from '@midmak/domain/contract/orders';
import { getNextStatus } from '@midmak/domain/rules/orders';

interface Step {
  status: OrderStatus;
  state: StepState;
  event?: StatusEvent;
}

function listUpcomingSteps(from: OrderStatus): Step[] {
  const status = getNextStatus(from, 'advance');
  return status ? [{ status, state: 'upcoming' }, ...listUpcomingSteps(status)] : [];
}

function listSteps(order: OrderDetail): Step[] {
  const pastSteps = order.events.map((event): Step => ({
    status: event.to,
    event,
    state: getNextStatus(event.from, 'abort') === event.to ? 'aborted' : 'done',
  }));
  return [...pastSteps, ...listUpcomingSteps(order.status)];
}

export function Timeline({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { formatDateTime } = useFormatter();
  const steps = listSteps(order);

  return (
    <Section icon="time" title={t('orders.timeline')} gap={12}>
      <AppText variant="caption" color="secondary">
        {t('orders.receivedAt', { time: formatDateTime(order.createdAt) })}
      </AppText>
      <Column>
        {steps.map(({ status, state, event }, index) => {
          const nextStep = steps[index + 1];
          return (
            <Row key={status} gap={12} align="stretch" testID={event && 'timeline-event'}>
              <Column align="center">
                <StepMarker state={state} number={index + 1} />
                {nextStep && (
                  <View
                    style={[
                      styles.connector,
                      { backgroundColor: nextStep.event ? colors.accent : colors.panel },
                    ]}
                  />
                )}
              </Column>
              <Column grow style={[styles.step, nextStep && styles.spacedStep]}>
                <AppText variant="label" color={event ? 'text' : 'secondary'}>
                  {t(`orders.status.${status}`)}
                  {event?.byUid === PLATFORM_ACTOR && ` · ${t('orders.byMarketplace')}`}
                </AppText>
                {event && (
                  <AppText variant="caption" color="secondary">
                    {formatDateTime(event.at)}
                  </AppText>
                )}
                {event?.reason ? <AppText direction="auto">{event.reason}</AppText> : null}
              </Column>
            </Row>
          );
        })}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2 },
  step: { paddingTop: 3 },
  spacedStep: { paddingBottom: 20 },
});
