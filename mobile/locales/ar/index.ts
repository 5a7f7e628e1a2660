import type { en } from '../en';
import { account } from './account';
import { bulk } from './bulk';
import { catalogue } from './catalogue';
import { common } from './common';
import { errors } from './errors';
import { finance } from './finance';
import { messages } from './messages';
import { orders } from './orders';
import { sync } from './sync';

/** Has every key of English, and the further plural forms of Arabic. */
export const ar: typeof en = {
  ...common,
  ...account,
  ...catalogue,
  ...bulk,
  ...orders,
  ...finance,
  ...messages,
  ...sync,
  errors,
};
