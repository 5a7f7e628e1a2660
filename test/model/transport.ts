import { randomUUID } from 'node:crypto';
import { createApiClient } from '@midmak/server/client/apiClient';
import { waitUntil } from '../support/waitUntil';

const RETRY_TIMEOUT_MS = 300_000;

/** Refresh tokens rotate, so an actor runs one refresh at a time. */
function refreshTokens(run, actor) {
  actor.refresh ??= sendUntilAnswered(run, {
    actor: { tokens: {} },
    name: 'refreshTokens',
    input: actor.tokens,
  }).then((reply) => {
    if (!reply.ok) throw new Error(`A refresh was refused with ${reply.body.code}`);
    Object.assign(actor, { tokens: reply.body, refresh: undefined });
  });
  return actor.refresh;
}

/** Resolves with null when a client would retry: no reply, 503, or an expired access token. */
async function sendAttempt(run, { actor, name, input, idempotencyKey }) {
  const { tokens } = actor;
  const { apiUrl } = run.networkRandom.pickItem(run.cluster.instances);
  const reply = await createApiClient(apiUrl, tokens.accessToken)
    .sendRequest(name, input, { idempotencyKey })
    .then(async (response) => ({ ok: response.ok, status: response.status, body: await response.json() }))
    .catch(() => null);

  if (reply?.status === 401 && tokens.refreshToken) {
    if (actor.tokens === tokens) await refreshTokens(run, actor);
    return null;
  }
  if (reply && reply.status !== 503) return reply;
  run.counts.add(reply ? 'retries after 503' : 'retries after a network error');
  return null;
}

function sendUntilAnswered(run, request) {
  return waitUntil(() => sendAttempt(run, request), RETRY_TIMEOUT_MS);
}

export async function readRecord(run, actor, name, input = {}) {
  const reply = await sendUntilAnswered(run, { actor, name, input });
  if (!reply.ok) throw new Error(`${name} answered ${reply.body.code}`);
  return reply.body;
}

/** A repeat of a write that succeeded must succeed too, with the same record. */
export async function repeatWrite(run, { request, recordId }) {
  const reply = await sendUntilAnswered(run, request);
  if (reply.body.id !== recordId) {
    run.violations.push(
      `repeat of ${request.name}: expected ${recordId}, got ${reply.body.id ?? reply.body.code}`,
    );
  }
}

async function deliverWrite(run, request) {
  const percentile = run.networkRandom.pickInteger(1, 100);
  if (percentile <= 5) {
    run.counts.add('concurrent duplicates');
    const replies = await Promise.all([sendUntilAnswered(run, request), sendUntilAnswered(run, request)]);
    return replies.find((reply) => reply.ok) ?? replies[0];
  }
  if (percentile <= 10) {
    run.counts.add('lost replies');
    await sendAttempt(run, request);
  }
  return sendUntilAnswered(run, request);
}

/** Resolves with the record of a confirmed write, or with null. A refusal outside `allowedCodes` is a violation. */
export async function sendWrite(run, actor, name, input, allowedCodes = []) {
  const request = { actor, name, input, idempotencyKey: randomUUID() };
  const { ok, body } = await deliverWrite(run, request);
  run.counts.add(ok ? `confirmed ${name}` : `refused with ${body.code}`);
  if (ok) run.confirmedWrites.push({ request, recordId: body.id });
  else if (!allowedCodes.includes(body.code)) run.violations.push(`refusal of ${name}: ${body.code}`);
  return ok ? body : null;
}
