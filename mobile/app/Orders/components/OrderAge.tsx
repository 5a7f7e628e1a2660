import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';

const MINUTE_MS = 60_000;
const MINUTES_PER_UNIT = [
  ['days', 24 * 60],
  ['hours', 60],
  ['minutes', 1],
] as const;

/** How long a new order has waited. */
export function OrderAge({ createdAt }: { createdAt: string }): ReactNode {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  const minutes = (now - Date.parse(createdAt)) / MINUTE_MS;
  const unit = MINUTES_PER_UNIT.find(([, unitMinutes]) => minutes >= unitMinutes);
  return (
    <AppText variant="captionStrong" color="amber">
      {unit ? t(`orders.age.${unit[0]}`, { count: Math.floor(minutes / unit[1]) }) : t('orders.age.now')}
    </AppText>
  );
}
