import { isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { compactCode } from '../rules/text';
import { passwordField } from './accounts';
import {
  createTextField,
  idField,
  moneySchema,
  nameField,
  optionalReasonField,
  signedAmountField,
  timestampSchema,
} from './fields';
import {
  createPageSchema,
  emptyInput,
  idInput,
  pageInput,
  platformPageInput,
  type RouteTable,
} from './route';
import { reportAs } from './validation';

const statusField = z.enum(['requested', 'processing', 'paid', 'rejected']);
export type WithdrawalStatus = z.output<typeof statusField>;

const MAX_TYPED_IBAN_LENGTH = 80;

const bankAccountSchema = z
  .object({ storeId: idField, holder: z.string(), iban: z.string() })
  .meta({ id: 'BankAccount' });
export type BankAccount = z.output<typeof bankAccountSchema>;

const withdrawalSchema = z
  .object({
    id: idField,
    storeId: idField,
    sequence: z.int(),
    amount: moneySchema,
    iban: z.string(),
    holder: z.string(),
    status: statusField,
    reason: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Withdrawal' });
export type Withdrawal = z.output<typeof withdrawalSchema>;

const withdrawalTransitionInput = idInput.extend({
  to: statusField,
  expectedFrom: statusField,
  reason: optionalReasonField,
});
export type WithdrawalTransition = z.output<typeof withdrawalTransitionInput>;

export const withdrawalRoutes = {
  getBankAccount: {
    method: 'GET',
    path: '/bank-account',
    access: 'store',
    summary: 'Read the saved bank account, or null',
    input: emptyInput,
    output: z.union([bankAccountSchema, z.null()]),
  },
  saveBankAccount: {
    method: 'PUT',
    path: '/bank-account',
    access: 'store',
    summary: 'Save the bank account; replacing the IBAN needs the password',
    input: z.object({
      holder: nameField,
      iban: createTextField(1, MAX_TYPED_IBAN_LENGTH)
        .overwrite(compactCode)
        .refine((iban) => isValidIBAN(iban), reportAs('invalid_iban')),
      password: passwordField.optional(),
    }),
    output: bankAccountSchema,
  },
  listWithdrawals: {
    method: 'GET',
    path: '/withdrawals',
    access: 'store',
    summary: 'List withdrawal requests, newest first',
    input: pageInput,
    output: createPageSchema(withdrawalSchema),
  },
  requestWithdrawal: {
    method: 'POST',
    path: '/withdrawals',
    access: 'store',
    status: 201,
    summary: 'Request a withdrawal to the saved IBAN',
    input: z.object({
      amount: signedAmountField,
      iban: createTextField(0, MAX_TYPED_IBAN_LENGTH).overwrite(compactCode).default(''),
    }),
    output: withdrawalSchema,
  },
  listPlatformWithdrawals: {
    method: 'GET',
    path: '/platform/withdrawals',
    access: 'platform',
    summary: 'List withdrawal requests, newest first',
    input: platformPageInput.extend({ status: statusField.optional() }),
    output: createPageSchema(withdrawalSchema),
  },
  getPlatformWithdrawal: {
    method: 'GET',
    path: '/platform/withdrawals/{id}',
    access: 'platform',
    summary: 'Read a withdrawal with the IBAN and holder to pay',
    input: idInput,
    output: withdrawalSchema,
  },
  transitionWithdrawal: {
    method: 'POST',
    path: '/platform/withdrawals/{id}/transition',
    access: 'platform',
    summary: 'Process, pay or reject a withdrawal',
    input: withdrawalTransitionInput,
    output: withdrawalSchema,
  },
} satisfies RouteTable;
