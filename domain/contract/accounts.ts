import { z } from 'zod';
import { createTextField, emailField, idField, moneySchema, signedAmountField } from './fields';
import { LIMITS } from './limits';
import { emptyInput, noOutput, type RouteTable } from './route';
import { storeSchema } from './stores';
import { reportAs } from './validation';

export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

const DELETION_BLOCKERS = ['open_orders', 'open_withdrawal', 'balance'] as const;
export type DeletionBlocker = (typeof DELETION_BLOCKERS)[number];

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const passwordField = z
  .string()
  .min(1, { ...reportAs('required'), abort: true })
  .max(MAX_PASSWORD_LENGTH, reportAs('too_long', MAX_PASSWORD_LENGTH));
const newPasswordField = passwordField.min(MIN_PASSWORD_LENGTH, reportAs('too_short', MIN_PASSWORD_LENGTH));

const tokenField = createTextField(1, 500);
const cookieField = z.boolean().default(false);
const mailInput = z.object({ email: emailField, language: z.enum(LANGUAGES).optional() });
const refreshTokenInput = z.object({ refreshToken: tokenField.optional(), cookie: cookieField });

const userSchema = z
  .object({ id: idField, email: z.string(), name: z.string(), language: z.enum(LANGUAGES) })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;

const accountSchema = z.object({ user: userSchema, store: z.union([storeSchema, z.null()]) });
export type Account = z.output<typeof accountSchema>;

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.output<typeof tokensSchema>;

const signInOutput = accountSchema.extend(tokensSchema.shape);

const deletionCheckSchema = z.object({ blockers: z.array(z.enum(DELETION_BLOCKERS)), balance: moneySchema });
export type DeletionCheck = z.output<typeof deletionCheckSchema>;

export const accountRoutes = {
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Sign in with email and password',
    input: z.object({ email: emailField, password: passwordField, cookie: cookieField }),
    output: signInOutput,
  },
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    access: 'public',
    status: 202,
    summary: 'Mail a link that creates an account',
    input: mailInput,
    output: noOutput,
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    status: 202,
    summary: 'Mail a link that sets a new password',
    input: mailInput,
    output: noOutput,
  },
  confirmPasswordReset: {
    method: 'POST',
    path: '/auth/reset/confirm',
    access: 'public',
    summary: 'Set the password with a mailed token, and sign in',
    input: z.object({ token: tokenField, password: newPasswordField, cookie: cookieField }),
    output: signInOutput,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Exchange a refresh token for its successor and an access token',
    input: refreshTokenInput,
    output: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'public',
    status: 204,
    summary: 'End the sign-in of a refresh token',
    input: refreshTokenInput,
    output: noOutput,
  },
  getAccount: {
    method: 'GET',
    path: '/account',
    access: 'user',
    summary: 'Read the signed-in user and her store',
    input: emptyInput,
    output: accountSchema,
  },
  updateProfile: {
    method: 'PUT',
    path: '/account',
    access: 'user',
    summary: 'Update the name, or the language of mails',
    input: z.object({ name: createTextField(0, LIMITS.nameLength), language: z.enum(LANGUAGES) }).partial(),
    output: accountSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/account/password',
    access: 'user',
    status: 204,
    summary: 'Change the password and end all other sign-ins',
    input: z.object({ password: passwordField, newPassword: newPasswordField }),
    output: noOutput,
  },
  checkAccountDeletion: {
    method: 'GET',
    path: '/account/deletion',
    access: 'user',
    summary: 'List what blocks deleting the account',
    input: emptyInput,
    output: deletionCheckSchema,
  },
  deleteAccount: {
    method: 'POST',
    path: '/account/deletion',
    access: 'user',
    status: 204,
    summary: 'Erase personal data and close the store',
    input: z.object({ password: passwordField, expectedBalance: signedAmountField }),
    output: noOutput,
  },
  inviteSeller: {
    method: 'POST',
    path: '/platform/sellers',
    access: 'platform',
    status: 201,
    summary: 'Create an account and mail its password link',
    input: mailInput,
    output: z.object({ userId: idField, token: z.string() }),
  },
} satisfies RouteTable;
