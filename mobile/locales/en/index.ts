import { account } from './account';
import { bulk } from './bulk';
import { catalogue } from './catalogue';
import { common } from './common';
import { errors } from './errors';
import { finance } from './finance';
import { messages } from './messages';
import { orders } from './orders';
import { sync } from './sync';

export const en = {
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
