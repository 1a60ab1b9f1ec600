import { z } from 'zod';

export interface ServerSettings {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: string;
  rateLimitPerMinute: number;
  /** The addresses and CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Browser origins that may call the API. The phone app needs none. */
  corsOrigin?: RegExp;
}

export interface DiyanetSettings {
  baseUrl: string;
  email: string;
  password: string;
}

export interface MailSettings {
  smtpUrl: string;
  senderAddress: string;
}

type Environment = Record<string, string | undefined>;

const requiredTextSchema = z.string({ error: 'is required' }).min(1);

const proxyListSchema = z
  .string({ error: 'is required: "none", or comma-separated addresses and CIDR ranges' })
  .transform((value) => (value === 'none' ? [] : value.split(',').map((entry) => entry.trim())))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or CIDR ranges')));

const serverSchema = z.object({
  DATABASE_URL: z.string({ error: 'must be a postgres:// URL' }).regex(/^postgres(ql)?:\/\//),
  HOST: requiredTextSchema.default('0.0.0.0'),
  PORT: z.coerce.number({ error: 'must be a port number' }).int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  // Mobile carriers put many phones behind one address.
  RATE_LIMIT_PER_MINUTE: z.coerce.number({ error: 'must be a positive integer' }).int().min(1).default(600),
  TRUSTED_PROXIES: proxyListSchema,
});

const productionSchema = serverSchema.extend({
  DIYANET_URL: z.url({ protocol: /^https?$/ }).default('https://awqatsalah.diyanet.gov.tr'),
  DIYANET_EMAIL: requiredTextSchema,
  DIYANET_PASSWORD: requiredTextSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('must be an e-mail address'),
});

/** The error names each invalid variable and omits its value, which may be a secret. */
function parseEnvironment<Variables>(schema: z.ZodType<Variables>, environment: Environment): Variables {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new Error(['Invalid settings:', ...lines].join('\n'));
}

function toServerSettings(variables: z.infer<typeof serverSchema>): ServerSettings {
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES,
  };
}

export function readServerSettings(environment: Environment): ServerSettings {
  return toServerSettings(parseEnvironment(serverSchema, environment));
}

export function readProductionSettings(environment: Environment): {
  server: ServerSettings;
  diyanet: DiyanetSettings;
  mail: MailSettings;
} {
  const variables = parseEnvironment(productionSchema, environment);
  return {
    server: toServerSettings(variables),
    diyanet: {
      baseUrl: variables.DIYANET_URL,
      email: variables.DIYANET_EMAIL,
      password: variables.DIYANET_PASSWORD,
    },
    mail: { smtpUrl: variables.SMTP_URL, senderAddress: variables.MAIL_FROM },
  };
}
