/** The server serves the browser app and the API from one origin. */
export function getApiUrl(): string {
  return `${window.location.origin}/api`;
}
