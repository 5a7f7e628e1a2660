/** Returns why a release build could not reach the API at `apiUrl`, or null if it could. */
export function findApiUrlProblem(apiUrl: string | undefined): string | null {
  if (!apiUrl) return 'is not set';
  if (/\s/.test(apiUrl) || !URL.canParse(apiUrl)) return 'is not a URL';
  if (!apiUrl.startsWith('https://'))
    return 'must start with https://, since release builds block plain HTTP';

  const { username, password, pathname } = new URL(apiUrl);
  if (username || password || /[?#]/.test(apiUrl)) return 'must have no credentials, query or fragment';
  if (!/\/api\/?$/.test(pathname)) return 'must end in /api';
  return null;
}
