import { z } from 'zod';

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  /** The origin of file addresses. */
  publicUrl: string;
  /** The origin of the browser app: mailed links open there, and it may call the API. */
  appUrl: string;
  authSecret: string;
  platformApiKey: string;
  rateLimitPerMinute: number;
  /** The number of proxies in front of the server whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  webhook: { url: string; secret: string } | null;
}

export interface ProductionSettings extends Settings {
  host: string;
  port: number;
  smtpUrl: string;
  mailFrom: string;
  filesDirectory: string;
}

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function isSecureOrigin(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || LOOPBACK_HOSTNAME.test(hostname);
}

function hasCredentials(address: string): boolean {
  const { username, password } = new URL(address);
  return username !== '' || password !== '';
}

const httpUrlSetting = z.url({ protocol: /^https?$/, abort: true });
const originSetting = httpUrlSetting
  .refine(isSecureOrigin, 'must be https, or http on loopback')
  .refine((address) => new URL(address).pathname === '/', 'must be an origin with no path')
  .transform((address) => new URL(address).origin);
const secretSetting = z.string().min(32, 'must have at least 32 characters');
const countSetting = z.coerce.number().int();

const environmentSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a PostgreSQL connection URL'),
    DATABASE_POOL_SIZE: countSetting.min(4).default(10),
    HOST: z.string().default('localhost'),
    PORT: countSetting.min(0).max(65_535).default(3000),
    PUBLIC_URL: originSetting,
    APP_URL: originSetting.optional(),
    AUTH_SECRET: secretSetting,
    PLATFORM_API_KEY: secretSetting,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
    FILES_DIR: z.string(),
    RATE_LIMIT_PER_MINUTE: countSetting.min(1).default(1200),
    TRUSTED_PROXY_COUNT: countSetting.min(0).default(0),
    // fetch refuses such an address, with an error that would put it in the logs.
    WEBHOOK_URL: httpUrlSetting
      .refine((address) => !hasCredentials(address), 'must not contain a user name or password')
      .optional(),
    WEBHOOK_SECRET: z
      .string()
      .regex(/^whsec_.{32,}$/, { error: 'must be whsec_ and at least 24 bytes in base64', abort: true })
      .refine((secret) => z.regexes.base64.test(secret.replace('whsec_', '')), 'must be padded base64')
      .optional(),
  })
  .refine((environment) => !environment.WEBHOOK_URL || environment.WEBHOOK_SECRET, {
    path: ['WEBHOOK_SECRET'],
    error: 'is required with WEBHOOK_URL',
  });

/** Throws an error that names every missing or invalid variable, and never its value. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: NodeJS.ProcessEnv): Values {
  const definedVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(definedVariables, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid settings:\n${lines.join('\n')}`);
  }
  return result.data;
}

/** The settings of the staff command line. */
export function readClientSettings(
  environment: NodeJS.ProcessEnv,
): Pick<Settings, 'publicUrl' | 'platformApiKey'> {
  const schema = z.object({ PUBLIC_URL: originSetting, PLATFORM_API_KEY: secretSetting });
  const values = parseEnvironment(schema, environment);
  return { publicUrl: values.PUBLIC_URL, platformApiKey: values.PLATFORM_API_KEY };
}

export function readSettings(environment: NodeJS.ProcessEnv): ProductionSettings {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL,
    appUrl: values.APP_URL ?? values.PUBLIC_URL,
    authSecret: values.AUTH_SECRET,
    platformApiKey: values.PLATFORM_API_KEY,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    filesDirectory: values.FILES_DIR,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    webhook:
      values.WEBHOOK_URL && values.WEBHOOK_SECRET
        ? { url: values.WEBHOOK_URL, secret: values.WEBHOOK_SECRET }
        : null,
  };
}
