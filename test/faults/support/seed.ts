import * as z from 'zod';

/** Seeds every generated input. The environment variable SEED changes it. */
export const SEED = z.coerce.number().int().default(1).parse(process.env.SEED);
