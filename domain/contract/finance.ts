import { z } from 'zod';
import { ZERO_MONEY } from '../rules/money';
import {
  externalIdField,
  idField,
  moneySchema,
  reasonField,
  signedAmountField,
  timestampSchema,
} from './fields';
import { createPageSchema, emptyInput, idInput, pageInput, type RouteTable } from './route';
import { reportAs } from './validation';

export const LEDGER_TYPES = ['sale', 'commission', 'refund', 'withdrawal', 'adjustment'] as const;
export type LedgerType = (typeof LEDGER_TYPES)[number];

export const financeSummarySchema = z
  .object({
    balance: moneySchema,
    pendingDues: moneySchema,
    withdrawable: moneySchema,
    onHold: moneySchema,
    inWithdrawal: moneySchema,
  })
  .meta({ id: 'FinanceSummary' });
export type FinanceSummary = z.output<typeof financeSummarySchema>;

const ledgerEntrySchema = z
  .object({
    id: idField,
    storeId: idField,
    sequence: z.int(),
    type: z.enum(LEDGER_TYPES),
    amount: moneySchema,
    orderId: idField.nullable(),
    orderNumber: z.string().nullable(),
    withdrawalId: idField.nullable(),
    reason: z.string().nullable(),
    availableAt: timestampSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'LedgerEntry' });
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;

const statementSchema = z.object({
  month: z.string(),
  openingBalance: moneySchema,
  closingBalance: moneySchema,
  totals: z.array(z.object({ type: z.enum(LEDGER_TYPES), amount: moneySchema })),
  entries: z.array(ledgerEntrySchema),
});
export type Statement = z.output<typeof statementSchema>;

const dailyReleaseSchema = z.object({ date: z.iso.date(), amount: moneySchema });
export type DailyRelease = z.output<typeof dailyReleaseSchema>;

export const monthInput = z.object({ month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/) });

export const financeRoutes = {
  getFinanceSummary: {
    method: 'GET',
    path: '/finance/summary',
    access: 'store',
    summary: 'Read the balance, pending dues and withdrawable amount',
    input: emptyInput,
    output: financeSummarySchema,
  },
  listUpcomingReleases: {
    method: 'GET',
    path: '/finance/upcoming',
    access: 'store',
    summary: 'List what is released later today and on each of the next 7 days',
    input: emptyInput,
    output: z.object({ days: z.array(dailyReleaseSchema) }),
  },
  listLedgerEntries: {
    method: 'GET',
    path: '/ledger',
    access: 'store',
    summary: 'List ledger entries, newest first',
    input: pageInput.extend({ type: z.enum(LEDGER_TYPES).optional() }),
    output: createPageSchema(ledgerEntrySchema),
  },
  getStatement: {
    method: 'GET',
    path: '/statements/{month}',
    access: 'store',
    summary: "Read the statement of a month (YYYY-MM) in the store's time zone",
    input: monthInput,
    output: statementSchema,
  },
  getPlatformFinanceSummary: {
    method: 'GET',
    path: '/platform/stores/{id}/finance',
    access: 'platform',
    summary: "Read a store's balance, pending dues and withdrawable amount",
    input: idInput,
    output: financeSummarySchema,
  },
  createAdjustment: {
    method: 'POST',
    path: '/platform/stores/{id}/adjustments',
    access: 'platform',
    status: 201,
    summary: "Credit or debit a store's balance, available at once",
    input: idInput.extend({
      externalId: externalIdField,
      amount: signedAmountField.refine((amount) => amount !== ZERO_MONEY, reportAs('invalid')),
      reason: reasonField,
    }),
    output: ledgerEntrySchema,
  },
} satisfies RouteTable;
