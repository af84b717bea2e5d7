import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { parseConfig, serverConfigSchema } from '../src/config.js';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tadasa_dev';

const { DATABASE_URL, PORT, PUBLIC_URL } = serverConfigSchema.shape;
const devConfigSchema = z.object({
  DATABASE_URL: DATABASE_URL.default(DEFAULT_DATABASE_URL),
  HOST: z.string().default('127.0.0.1'),
  PORT,
  PUBLIC_URL: PUBLIC_URL.optional(),
});

/** The configuration of the dev server, the tests and the benchmark. The environment overrides `.env`. */
export function readDevConfig(): z.output<typeof devConfigSchema> {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return parseConfig(devConfigSchema, process.env);
}
