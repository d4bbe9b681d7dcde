import { randomUUID } from 'node:crypto';
import { z } from 'zod';

/** Optional in their schemas, but required by a refinement or by the handler. */
const CONDITIONALLY_REQUIRED_FIELDS = ['homeScore', 'awayScore', 'messageId', 'teamId', 'startAt', 'email'];
const EXCLUDED_FIELDS_BY_NAME = {
  localStartAt: { startAt: undefined },
  storyId: { messageId: undefined },
  userId: { messageId: undefined },
};
const EXAMPLES_BY_FORMAT = { 'date-time': '2031-03-22T10:00:00Z', date: '2031-03-22' };

function resolveSchema(schema, { definitions }) {
  return schema.$ref ? definitions[schema.$ref.split('/').at(-1)] : schema;
}

/** The smallest valid value. context.values overrides it by field name. */
function createExample(reference, name, context) {
  const schema = resolveSchema(reference, context);
  const [firstVariant] = schema.anyOf ?? schema.oneOf ?? [];
  if (firstVariant) return createExample(firstVariant, name, context);
  if (name in context.values) return schema.type === 'string' ? String(context.values[name]) : context.values[name];
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([key]) => [...(schema.required ?? []), ...CONDITIONALLY_REQUIRED_FIELDS].includes(key))
          .map(([key, property]) => [key, createExample(property, key, context)]),
      );
    case 'array':
      return (schema.prefixItems ?? Array(schema.minItems ?? 1).fill(schema.items)).map((item) =>
        createExample(item, '', context),
      );
    case 'string':
      return EXAMPLES_BY_FORMAT[schema.format] ?? randomUUID().slice(0, schema.maxLength);
    case 'boolean':
      return false;
    default:
      return Math.max(1, schema.minimum ?? 1);
  }
}

function listNestedFields(reference, name, context) {
  const schema = resolveSchema(reference, context);
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap((variant) => listNestedFields(variant, name, context));

  const listChildren = (childSchema, childName, insertChild) =>
    listNestedFields(childSchema, childName, context).map((field) => ({
      ...field,
      name: field.name || name,
      embedValue: (value) => insertChild(createExample(schema, name, context), field.embedValue(value)),
    }));
  const { properties = {}, prefixItems, items, propertyNames, additionalProperties } = schema;
  const recordKey = propertyNames?.format === 'uuid' ? randomUUID() : (propertyNames?.enum?.[0] ?? 'goals');
  return [
    { name, schema, embedValue: (value) => value },
    ...Object.entries(properties).flatMap(([key, property]) =>
      listChildren(property, key, (parent, child) => ({ ...parent, ...EXCLUDED_FIELDS_BY_NAME[key], [key]: child })),
    ),
    ...(prefixItems ?? (items ? [items] : [])).flatMap((item, index) =>
      listChildren(item, '', (parent, child) => parent.toSpliced(index, 1, child)),
    ),
    ...(propertyNames
      ? [
          ...listChildren(propertyNames, '', (_parent, key) => ({
            [key]: createExample(additionalProperties, '', context),
          })),
          ...listChildren(additionalProperties, '', (_parent, child) => ({ [recordKey]: child })),
        ]
      : []),
  ];
}

/**
 * Returns a valid `example`, and the `fields` at every depth and in every union branch. A field's embedValue returns
 * a whole value that is valid everywhere else.
 */
export function analyzeSchema(zodSchema, values) {
  const schema = z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' });
  const context = { definitions: schema.$defs, values };
  return { example: createExample(schema, '', context), fields: listNestedFields(schema, '', context) };
}
