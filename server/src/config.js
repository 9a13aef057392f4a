import { existsSync } from 'node:fs';
import { z } from 'zod';

const ENVIRONMENT_FILE_URL = new URL('../.env', import.meta.url);

function splitList(text) {
  return text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Express takes a hop count as a number, and proxy addresses as a list. */
function parseTrustProxy(text) {
  return /^\d+$/.test(text) ? Number(text) : splitList(text);
}

const positiveIntegerSchema = z.coerce.number().pipe(z.int32().positive());

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required, for example postgres://user:password@localhost:5432/gatebook')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().min(1).default('127.0.0.1'),
  CORS_ORIGINS: z.string().default('').transform(splitList).pipe(z.array(z.url())),
  TRUST_PROXY: z
    .string()
    .refine((text) => !/^(true|false)$/i.test(text), 'must be a hop count or proxy addresses')
    .default('0')
    .transform(parseTrustProxy),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  ACCESS_CONTROL_ALLOW_LOOPBACK: z.stringbool().default(false),
  USER_WRITE_LIMIT: positiveIntegerSchema.default(10_000),
  // With these defaults, a request fails within the app's timeout of 10 s.
  LOCK_TIMEOUT_MS: positiveIntegerSchema.default(3000),
  STATEMENT_TIMEOUT_MS: positiveIntegerSchema.default(6000),
  IDLE_TRANSACTION_TIMEOUT_MS: positiveIntegerSchema.default(5000),
  SHUTDOWN_TIMEOUT_MS: positiveIntegerSchema.default(15_000),
});

/** Variables that are already set take precedence over the file's. */
export function loadEnvironmentFile() {
  if (existsSync(ENVIRONMENT_FILE_URL)) process.loadEnvFile(ENVIRONMENT_FILE_URL);
}

export function parseConfig(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const descriptions = error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${descriptions.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    host: data.HOST,
    corsOrigins: data.CORS_ORIGINS,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    accessControlAllowLoopback: data.ACCESS_CONTROL_ALLOW_LOOPBACK,
    userWriteLimit: data.USER_WRITE_LIMIT,
    databaseTimeouts: {
      lockMs: data.LOCK_TIMEOUT_MS,
      statementMs: data.STATEMENT_TIMEOUT_MS,
      idleTransactionMs: data.IDLE_TRANSACTION_TIMEOUT_MS,
    },
    shutdownTimeoutMs: data.SHUTDOWN_TIMEOUT_MS,
  };
}
