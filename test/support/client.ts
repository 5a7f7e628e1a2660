import assert from 'node:assert/strict';
import { ApiError } from '@midmak/domain/contract/errors';
import { routes } from '@midmak/domain/contract/routes';
import { createApiClient, readOutput } from '@midmak/server/client/apiClient';
import { assertDocumentedResponse } from './openApi';

/**
 * A client that checks every output against the route table. Given a refresh token, it renews an access
 * token that has expired, so that tests can move the clock.
 */
export function createTestClient(apiUrl, initialTokens = {}) {
  let tokens = initialTokens;

  async function sendWithRenewal(name, input, options) {
    const response = await createApiClient(apiUrl, tokens.accessToken).sendRequest(name, input, options);
    if (response.status !== 401 || !tokens.refreshToken) return response;
    const renewal = await createApiClient(apiUrl).sendRequest('refreshTokens', tokens);
    if (!renewal.ok) return response;
    tokens = await renewal.json();
    return createApiClient(apiUrl, tokens.accessToken).sendRequest(name, input, options);
  }

  async function sendRequest(name, input = {}, options = {}) {
    const response = await sendWithRenewal(name, input, options);
    await assertDocumentedResponse(name, response);
    return response;
  }

  async function callRoute(name, input, options) {
    const output = await readOutput(await sendRequest(name, input, options));
    // Parsing drops undeclared fields, so the comparison also finds those.
    assert.deepEqual(structuredClone(routes[name].output.parse(output)), structuredClone(output));
    return output;
  }

  /** Resolves with the ApiError of a call that must fail. */
  async function captureError(name, input, options) {
    const outcome = await callRoute(name, input, options).then(
      () => new Error(`Expected ${name} to fail, but it succeeded`),
      (error) => error,
    );
    if (!(outcome instanceof ApiError)) throw outcome;
    return outcome;
  }

  async function listAll(name, input = {}) {
    const items = [];
    let cursor;
    do {
      const page = await callRoute(name, { limit: 200, ...input, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  return { sendRequest, callRoute, captureError, listAll, getTokens: () => tokens };
}
