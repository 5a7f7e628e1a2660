import { z } from 'zod';

/** The kind of record that an id field names. A field called `id` is looked up by the route's resource. */
const RECORD_KINDS = {
  productId: 'product',
  productIds: 'product',
  warehouseId: 'warehouse',
  warehouseColumns: 'warehouse',
  fromWarehouseId: 'warehouse',
  toWarehouseId: 'emptyWarehouse',
  unlinkedWarehouseIds: 'emptyWarehouse',
  orderId: 'order',
  photoId: 'photo',
  photoIds: 'photo',
  proofUploadId: 'proof',
  attachmentIds: 'attachment',
  '/products': 'product',
  '/warehouses': 'emptyWarehouse',
  '/orders': 'order',
  '/uploads': 'proof',
  '/reviews': 'review',
  '/tickets': 'ticket',
  '/notifications': 'notification',
  '/imports': 'import',
  '/bulk-edits': 'bulkEdit',
};

const ID_PLACEHOLDER = /<(\w+)>/g;
/** The text is valid as a name and as an amount. */
const SAMPLE_VALUES = { string: '150', integer: 1, boolean: true };

function containsId(schema) {
  return JSON.stringify(schema).includes('"format":"uuid"');
}

function buildPlaceholder(fieldName, resource) {
  const kind = RECORD_KINDS[fieldName === 'id' ? resource : fieldName];
  if (!kind) throw new Error(`RECORD_KINDS has no entry for the field ${fieldName} of ${resource}`);
  return `<${kind}>`;
}

function buildObjects({ properties = {}, required = [] }, resource) {
  const fields = Object.entries(properties)
    .filter(([name, schema]) => required.includes(name) || containsId(schema))
    .map(([name, schema]) => ({ name, values: buildValues(schema, name, resource) }));
  const variantCount = Math.max(1, ...fields.map(({ values }) => values.length));
  return Array.from({ length: variantCount }, (_, index) =>
    Object.fromEntries(fields.map(({ name, values }) => [name, values[index % values.length]])),
  );
}

/** Enough values for each branch of every union to appear once. */
function buildValues(schema, fieldName, resource) {
  const branches = schema.anyOf ?? schema.oneOf;
  if (branches) return branches.flatMap((branch) => buildValues(branch, fieldName, resource));
  if (schema.type === 'null') return [];
  if (schema.format === 'uuid') return [buildPlaceholder(fieldName, resource)];
  if (schema.propertyNames?.format === 'uuid') return [{ [buildPlaceholder(fieldName, resource)]: null }];
  if (schema.type === 'object') return buildObjects(schema, resource);
  if (schema.type === 'array') return buildValues(schema.items, fieldName, resource).map((item) => [item]);
  return [schema.const ?? schema.enum?.[0] ?? SAMPLE_VALUES[schema.type]];
}

/** Inputs with every required field and every id field of the route. Each id is a `<kind>` placeholder. */
export function buildInputTemplates(route) {
  const schema = z.toJSONSchema(route.input, { io: 'input', unrepresentable: 'any' });
  return buildObjects(schema, `/${route.path.split('/')[1]}`);
}

export function listPlaceholderKinds(template) {
  return [...JSON.stringify(template).matchAll(ID_PLACEHOLDER)].map(([, kind]) => kind);
}

/** `ids` has one id for each of `listPlaceholderKinds(template)`. */
export function fillTemplate(template, ids) {
  const remainingIds = [...ids];
  return JSON.parse(JSON.stringify(template).replace(ID_PLACEHOLDER, () => remainingIds.shift()));
}
