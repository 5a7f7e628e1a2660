import { Validator } from '@seriousme/openapi-schema-validator';
import { routes } from '@midmak/domain/contract/routes';
import { webhookDataSchemas } from '@midmak/domain/contract/webhooks';
import { assertDocumentedResponse } from '../support/openApi';
import { startTestServer } from '../support/server';

let document;
beforeAll(async () => {
  const server = await startTestServer();
  document = await server.anonymous.callRoute('getOpenApiDocument').finally(server.stop);
});

test('the served document is valid OpenAPI 3.1', async () => {
  expect(await new Validator().validate(JSON.stringify(document, null, 2))).toEqual({ valid: true });
});

test('it describes every route and every webhook', () => {
  const operations = Object.values(document.paths).flatMap((path) => Object.values(path));

  expect(operations.map((operation) => operation.operationId).sort()).toEqual(Object.keys(routes).sort());
  expect(Object.keys(document.webhooks)).toEqual(Object.keys(webhookDataSchemas));
});

test('no shared schema has become nullable through one nullable use', () => {
  const nullableSchemas = Object.entries(document.components.schemas).filter(([, { type }]) =>
    type?.includes('null'),
  );

  expect(nullableSchemas).toEqual([]);
});

test.each([
  ['a wrong field', Response.json({ status: 'fine' }), 'differs from the OpenAPI document'],
  ['an undocumented status', Response.json({}, { status: 418 }), 'undocumented status'],
  [
    'an error code of another status',
    Response.json({ code: 'not_found', message: '' }, { status: 422 }),
    'code must be',
  ],
  ['no Retry-After', Response.json({ code: 'unavailable', message: '' }, { status: 503 }), 'Retry-After'],
])("the contract suite's check rejects a reply with %s", async (_name, response, message) => {
  await expect(assertDocumentedResponse('getHealth', response)).rejects.toThrow(message);
});
