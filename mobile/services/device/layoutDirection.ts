import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { Language } from '@midmak/domain/contract/accounts';
import { readValue, writeValue } from '../database/keyValues';
import type { LocalDatabase } from '../database/localDatabase';

/** A phone changes direction only by reloading. The database's queue has saved the drafts by then. */
export async function applyLayoutDirection(language: Language, database: LocalDatabase): Promise<void> {
  const isRtl = language === 'ar';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);

  // Expo Go ignores the override, so one choice of language causes at most one reload.
  if ((await readValue(database, 'directionLanguage')) === language) return;
  await writeValue(database, 'directionLanguage', language);
  if (I18nManager.isRTL !== isRtl) await reloadAppAsync('The layout direction changed');
}
