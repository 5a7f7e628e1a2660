import { createFieldError } from '../contract/errors';
import type { BankAccount } from '../contract/withdrawals';
import { compactCode } from './text';

const SAUDI_BANKS = [
  ['05', 'alinma'],
  ['10', 'snb'],
  ['15', 'albilad'],
  ['20', 'riyad'],
  ['30', 'anb'],
  ['45', 'sab'],
  ['55', 'bsf'],
  ['60', 'aljazira'],
  ['65', 'saib'],
  ['80', 'alrajhi'],
] as const;

export type BankId = (typeof SAUDI_BANKS)[number][1];

/** The bank of a whole or partly typed Saudi IBAN. It is a hint: an unknown code is still valid. */
export function findBankId(typedIban: string): BankId | undefined {
  const bankCode = /^SA\d{2}(\d{2})/.exec(compactCode(typedIban))?.[1];
  return SAUDI_BANKS.find(([code]) => code === bankCode)?.[1];
}

export function groupIban(typedIban: string): string {
  return compactCode(typedIban).replace(/(.{4})(?=.)/g, '$1 ');
}

export function isIbanReplacement(savedAccount: BankAccount | null, typedIban: string): boolean {
  return savedAccount !== null && savedAccount.iban !== compactCode(typedIban);
}

/** The mail that saving this IBAN sends, or null. The caller has verified `password` if it is given. */
export function planIbanChangeMail(
  savedAccount: BankAccount | null,
  { iban, password }: { iban: string; password?: string },
): { kind: 'iban_changed'; ibanSuffix: string } | null {
  if (!isIbanReplacement(savedAccount, iban)) return null;
  if (!password) throw createFieldError('password', 'password_required');
  return { kind: 'iban_changed', ibanSuffix: iban.slice(-4) };
}
