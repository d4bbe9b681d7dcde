import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

function formatRange(minimum: number | undefined, maximum: number | undefined, unit = ''): string | undefined {
  // zod gives every integer the safe range as its bounds.
  if (maximum === undefined || maximum === Number.MAX_SAFE_INTEGER || minimum === maximum) return undefined;
  return `${minimum === undefined ? 'at most' : `${minimum} to`} ${maximum}${unit}`;
}

function listNotes(schema: JsonSchema): string[] {
  const notes = [
    schema.description,
    ...(schema.anyOf ?? []).flatMap(listNotes),
    formatRange(schema.minimum, schema.maximum),
    formatRange(schema.minLength, schema.maxLength, ' characters'),
    formatRange(schema.minItems, schema.maxItems, ' items'),
    schema.default === undefined ? undefined : `default ${JSON.stringify(schema.default)}`,
  ];
  return [...new Set(notes)].filter((note) => note !== undefined);
}

/** Prints zod schemas in TypeScript notation, and collects the types that `.meta({ id })` names. */
export class SchemaPrinter {
  readonly definitionsByName = new Map<string, string>();
  private namedSchemas: Record<string, JsonSchema> = {};
  private isInput = false;

  printSchema(schema: z.ZodType, io: 'input' | 'output'): string {
    const jsonSchema = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
    this.namedSchemas = jsonSchema.$defs ?? {};
    this.isInput = io === 'input';
    return this.printType(jsonSchema);
  }

  /** An input is printed in full, since defaults make it differ from the output type of the same name. */
  private printNamedType(name: string): string {
    const definition = this.printType(this.namedSchemas[name] ?? {});
    if (this.isInput) return definition;
    this.definitionsByName.set(name, definition);
    return name;
  }

  private printType(schema: JsonSchema): string {
    if (schema.$ref) return this.printNamedType(schema.$ref.replace('#/$defs/', ''));
    const variants = schema.anyOf ?? schema.oneOf;
    if (variants) return variants.map((variant) => this.printVariant(variant)).join(' | ');
    if (schema.allOf) return schema.allOf.map((part) => this.printType(part)).join(' & ');
    if (schema.const !== undefined) return JSON.stringify(schema.const);
    if (schema.enum) return schema.enum.map((value) => JSON.stringify(value)).join(' | ');
    if (schema.type === 'array') return this.printArray(schema);
    if (schema.type === 'object') return this.printObject(schema);
    return schema.format?.replace('date-time', 'instant') ?? [schema.type ?? 'unknown'].flat().join(' | ');
  }

  private printVariant(variant: JsonSchema): string {
    const type = this.printType(variant);
    return variant.description ? type.replace('{\n', `{ // ${variant.description}\n`) : type;
  }

  private printArray({ prefixItems, items = {} }: JsonSchema): string {
    if (prefixItems) return `[${prefixItems.map((item) => this.printType(item as JsonSchema)).join(', ')}]`;
    const itemType = this.printType(items as JsonSchema);
    return /^\w+$/.test(itemType) ? `${itemType}[]` : `Array<${itemType}>`;
  }

  private printObject({ properties, required, additionalProperties = {} }: JsonSchema): string {
    if (!properties) return `Record<string, ${this.printType(additionalProperties as JsonSchema)}>`;
    const fields = Object.entries(properties as Record<string, JsonSchema>).map(([name, property]) => {
      const declaration = `${name}${required?.includes(name) ? '' : '?'}: ${this.printType(property)};`;
      const notes = listNotes(property).join('; ');
      return `\n${declaration}${notes && ` // ${notes}`}`.replaceAll('\n', '\n  ');
    });
    return `{${fields.join('')}\n}`;
  }
}
