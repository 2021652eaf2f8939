import { IANAZone, SystemZone } from 'luxon';
import { z } from 'zod';

const retentionDaysSchema = z.coerce.number().int().min(1).max(3650);

const environmentSchema = z
  .object({
    DATABASE_URL: z.string('is required, for example postgres://user:password@localhost/lintel'),
    PORT: z.coerce.number().int().min(0).max(65535).default(8080),
    HOST: z.string().default('0.0.0.0'),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z.string().optional(),
    TIME_ZONE: z
      .string()
      .refine(name => IANAZone.isValidZone(name), 'must be an IANA name such as Europe/London')
      .default(SystemZone.instance.name),
    MIN_EVENT_INTERVAL_SEC: z.coerce.number().min(0).max(3600).default(120),
    CAPTURE_RETENTION_DAYS: retentionDaysSchema.default(45),
    GUEST_RETENTION_DAYS: retentionDaysSchema.default(90),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine(values => !values.TLS_CERT_FILE === !values.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE'],
    message: 'must be set together with TLS_KEY_FILE',
  })
  .transform(values => ({
    databaseUrl: values.DATABASE_URL,
    port: values.PORT,
    host: values.HOST,
    tlsCertFile: values.TLS_CERT_FILE,
    tlsKeyFile: values.TLS_KEY_FILE,
    trustedProxies: values.TRUST_PROXY,
    timeZone: values.TIME_ZONE,
    minEventIntervalSec: values.MIN_EVENT_INTERVAL_SEC,
    captureRetentionDays: values.CAPTURE_RETENTION_DAYS,
    guestRetentionDays: values.GUEST_RETENTION_DAYS,
    logLevel: values.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. Throws a ZodError that names each invalid variable. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const entries = Object.entries(environment).filter(([, value]) => value);
  return environmentSchema.parse(Object.fromEntries(entries));
}
