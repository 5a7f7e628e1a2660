import { randomUUID } from 'node:crypto';
import { z } from 'zod';

/** Stands for the bad value until the request has been serialized. */
export const PLACEHOLDER = 'BAD_VALUE';

function listVariants(schema) {
  return schema.anyOf ?? schema.oneOf ?? [schema];
}

function buildValidText(schema, name) {
  if (name === 'email') return `${randomUUID()}@example.com`;
  return schema.pattern && new RegExp(schema.pattern).test('100.00') ? '100.00' : randomUUID();
}

function buildValidValue(unionSchema, name, knownValues) {
  const [schema] = listVariants(unionSchema);
  if (schema.type === 'array') return [buildValidValue(schema.items, name, knownValues)];
  if (name in knownValues) return knownValues[name];
  if (schema.enum || schema.const) return schema.const ?? schema.enum[0];
  if (schema.type === 'boolean') return false;
  if (schema.type === 'integer') return schema.minimum;
  if (schema.type !== 'object') return buildValidText(schema, name);
  const properties = Object.entries(schema.properties ?? {});
  return Object.fromEntries(
    properties.map(([key, child]) => [key, buildValidValue(child, key, knownValues)]),
  );
}

function listChildSchemas(schema, knownValues) {
  if (schema.type === 'array') return [[0, schema.items]];
  if (!schema.propertyNames) return Object.entries(schema.properties ?? {});
  return [[schema.propertyNames.enum?.[0] ?? knownValues.warehouseId, schema.additionalProperties]];
}

function listNestedFields(unionSchema, knownValues) {
  return listVariants(unionSchema).flatMap((schema) =>
    listChildSchemas(schema, knownValues).flatMap(([key, childSchema]) => {
      const fields = [
        { path: [], buildInput: () => PLACEHOLDER },
        ...listNestedFields(childSchema, knownValues),
      ];
      return fields.map(({ path, buildInput }) => ({
        path: [key, ...path],
        buildInput: () =>
          schema.type === 'array'
            ? [buildInput()]
            : { ...buildValidValue(schema, '', knownValues), [key]: buildInput() },
      }));
    }),
  );
}

function getInputSchema(route) {
  return z.toJSONSchema(route.input, { io: 'input', unrepresentable: 'any' });
}

export function buildValidInput(route, knownValues) {
  return buildValidValue(getInputSchema(route), '', knownValues);
}

/** Every field of the route, at any depth. `buildInput` returns a valid input with PLACEHOLDER in that field. */
export function listFields(route, knownValues) {
  return listNestedFields(getInputSchema(route), knownValues);
}
