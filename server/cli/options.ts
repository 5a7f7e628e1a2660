import { Option } from 'commander';
import type { z } from 'zod';

export function createStoreOption(): Option {
  return new Option('--store-id <id>', 'only those of this store');
}

/** An option whose choices are those of an optional input field. */
export function createChoiceOption(
  name: string,
  description: string,
  field: z.ZodOptional<z.ZodEnum>,
): Option {
  return new Option(`--${name} <${name}>`, description).choices(field.unwrap().options.map(String));
}
