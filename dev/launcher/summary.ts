import { NEW_SELLER_LOGIN, SELLER_LOGIN, type Login } from '../demo/logins';
import type { Network } from './network';

const LABEL_WIDTH = 16;

function formatLine(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

function formatLogin(label: string, { email, password }: Login): string {
  return formatLine(label, `${email}  password: ${password}`);
}

export function formatSummary(
  { isOpenToLan, publicHostname, ports }: Network,
  hasDemoStore: boolean,
): string {
  const loginLines = hasDemoStore
    ? [formatLogin('Demo store', SELLER_LOGIN), formatLogin('No store yet', NEW_SELLER_LOGIN)]
    : ['  The database already had accounts, so the demo store and its logins were not added.'];
  return [
    '',
    'Midmak is running. Ctrl-C stops it.',
    '',
    formatLine('App', `http://localhost:${ports.app}  (the first load takes up to a minute)`),
    ...(isOpenToLan ? [formatLine('Expo Go', `exp://${publicHostname}:${ports.app}`)] : []),
    formatLine('Marketplace', `http://localhost:${ports.marketplace}`),
    formatLine('API', `http://${publicHostname}:${ports.api}/api`),
    '',
    ...loginLines,
    '',
  ].join('\n');
}
