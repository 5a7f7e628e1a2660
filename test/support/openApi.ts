import assert from 'node:assert/strict';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { routes } from '@midmak/domain/contract/routes';
import { buildOpenApiDocument } from '@midmak/server/modules/system/openApi';

let validation;

/** Builds the document once. Ajv compiles each schema on its first use. */
function getValidation() {
  if (!validation) {
    const document = buildOpenApiDocument();
    const ajv = new Ajv({
      strict: false,
      validateSchema: false,
      inlineRefs: false,
      code: { optimize: false },
    });
    validation = { document, ajv: addFormats(ajv).addSchema(document, 'openapi') };
  }
  return validation;
}

function assertJsonContent(location, body) {
  const { ajv } = getValidation();
  const pointer = [...location, 'content', 'application/json', 'schema']
    .map((key) => encodeURIComponent(String(key).replaceAll('/', '~1')))
    .join('/');
  const isValid = ajv.validate(`openapi#/${pointer}`, body);
  assert.ok(isValid, `${location.join(' ')} differs from the OpenAPI document: ${ajv.errorsText()}`);
}

/** Checks the status, required headers and JSON body against the OpenAPI document. The body stays readable. */
export async function assertDocumentedResponse(routeName, response) {
  const { path } = routes[routeName];
  const method = routes[routeName].method.toLowerCase();
  const { status, headers } = response;
  const documented = getValidation().document.paths[path][method].responses[status];
  assert.ok(documented, `${routeName} answered with the undocumented status ${status}`);

  for (const name of Object.keys(documented.headers ?? {})) {
    assert.ok(headers.has(name), `${routeName} answered ${status} without the header ${name}`);
  }
  assert.equal(
    headers.has('content-type'),
    Boolean(documented.content),
    `${routeName}: unexpected body presence`,
  );
  if (documented.content?.['application/json']) {
    assertJsonContent(['paths', path, method, 'responses', status], await response.clone().json());
  }
}

export function assertDocumentedWebhook(event) {
  assertJsonContent(['webhooks', event.type, 'post', 'requestBody'], event);
}
