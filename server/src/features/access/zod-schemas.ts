import { nothingHere } from '@rpg/contract/refusal';
import type {
  FastifySchemaCompiler,
  FastifySerializerCompiler,
  FastifyServerOptions,
} from 'fastify';
import { z } from 'zod';

import { invalidInput, Refusal } from '../../core/refusal';

const checkInput: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    const result = schema.safeParse(input);
    if (result.success) return { value: result.data };
    return httpPart === 'params'
      ? { error: new Refusal('not_found', nothingHere()) }
      : { error: invalidInput(result.error) };
  };

/** Parsing an answer strips whatever the contract does not declare. */
const writeAnswer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;
  return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
};

/** Given these from the start, Fastify never loads Ajv. Its types describe only Ajv's factories. */
export const ZOD_SCHEMAS: FastifyServerOptions['schemaController'] = {
  compilersFactory: {
    buildValidator: () => checkInput as never,
    buildSerializer: () => writeAnswer as never,
  },
};
