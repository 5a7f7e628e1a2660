import { randomUUID } from 'node:crypto';
import { buildHttpRequest, listMultipartFields } from '@midmak/domain/contract/client';
import { routes } from '@midmak/domain/contract/routes';
import { mapZodIssue } from '@midmak/domain/contract/validation';
import { createDeployment } from '../../support/deployment/deployment';
import { createFixture, createValidFile, getKnownValues } from './fixture';
import { buildValidInput, listFields, PLACEHOLDER } from './inputs';
import { BAD_JSON_VALUES, BAD_URL_VALUES } from './values';

let deployment, instance, readOnlyFixture;
beforeAll(async () => {
  deployment = await createDeployment();
  instance = await deployment.startInstance();
  readOnlyFixture = await createFixture(instance);
});
afterAll(() => deployment.stop());

function insertValue(text, badValue) {
  return text.replace(new RegExp(`"?${PLACEHOLDER}"?`), () => badValue);
}

/** Of the JSON values that the route's schema refuses with the same error, only one needs a request. */
function selectBadValues(name, field) {
  const input = field.buildInput();
  if (buildHttpRequest(name, input).url.includes(PLACEHOLDER)) return BAD_URL_VALUES;
  if (routes[name].maxFileBytes && field.path.length === 1) return BAD_JSON_VALUES;
  const valuesByOutcome = BAD_JSON_VALUES.map((badValue) => {
    const { error } = routes[name].input.safeParse(JSON.parse(insertValue(JSON.stringify(input), badValue)), {
      error: mapZodIssue,
    });
    return [error?.issues[0].message ?? badValue, badValue];
  });
  return [...new Map(valuesByOutcome).values()];
}

async function serializeBody(route, body, badValue) {
  if (!route.maxFileBytes) return insertValue(JSON.stringify(body), badValue);
  const formData = new FormData();
  for (const [name, text] of listMultipartFields(body)) formData.set(name, insertValue(text, badValue));
  formData.set('file', await createValidFile(route));
  return formData;
}

/** Resolves with a description of each bad value of the field that got a 5xx response. */
async function listServerErrors(name, field, token) {
  const serverErrors = [];
  for (const [index, badValue] of selectBadValues(name, field).entries()) {
    const { method, url, body } = buildHttpRequest(name, field.buildInput());
    const response = await fetch(instance.apiUrl + url.replace(PLACEHOLDER, badValue), {
      method,
      // Separate client addresses keep the sign-in and mail limits from answering first.
      headers: {
        ...(!routes[name].maxFileBytes && { 'content-type': 'application/json' }),
        authorization: `Bearer ${token}`,
        'idempotency-key': randomUUID(),
        'x-forwarded-for': `192.0.2.${index}`,
      },
      body: body && (await serializeBody(routes[name], body, badValue)),
    });
    await response.arrayBuffer();
    if (response.status >= 500) serverErrors.push(`${field.path.join('.')} = ${badValue.slice(0, 50)}`);
  }
  return serverErrors;
}

const routesWithInput = Object.entries(routes).filter(
  ([, route]) => Object.keys(route.input.shape).length > 0,
);

test.each(routesWithInput)(
  '%s answers no bad value of any field with a server error',
  async (name, route) => {
    const fixture = route.method === 'GET' ? readOnlyFixture : await createFixture(instance);
    const knownValues = await getKnownValues(fixture, route);
    const { accessToken } = (route.access === 'platform' ? instance.platform : fixture.seller).getTokens();
    // Otherwise the schema would refuse every request, whatever the value under test.
    expect(route.input.safeParse(buildValidInput(route, knownValues)).error).toBeUndefined();

    const fields = listFields(route, knownValues);
    const serverErrors = await Promise.all(fields.map((field) => listServerErrors(name, field, accessToken)));

    expect(serverErrors.flat()).toEqual([]);
  },
);
