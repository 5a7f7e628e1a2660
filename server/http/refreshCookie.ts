import { parse as parseCookies } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import type { RefreshCookie } from './handlers';

const COOKIE_NAME = 'midmak_refresh';

export function createRefreshCookie(request: Request, response: Response, publicUrl: string): RefreshCookie {
  const options: CookieOptions = {
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
    path: '/api/auth',
  };
  return {
    read: () => parseCookies(request.headers.cookie ?? '')[COOKIE_NAME],
    write: (refreshToken, maxAgeDays) =>
      response.cookie(COOKIE_NAME, refreshToken, { ...options, maxAge: maxAgeDays * 86_400_000 }),
    clear: () => response.clearCookie(COOKIE_NAME, options),
  };
}
