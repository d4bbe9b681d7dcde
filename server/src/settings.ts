import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { emailSchema } from '@homestand/domain/api/auth';
import appLinks from '@homestand/domain/links/appLinks.json' with { type: 'json' };

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 8;

const commaSeparatedSchema = z
  .string()
  .default('')
  .transform((list) =>
    list
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const storeUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https URL' }).optional();
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be SHA-256 fingerprints, each 32 colon-separated hex pairs');

const environmentSchema = z
  .object({
    DATABASE_URL: z.string('is required'),
    QUERY_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(30),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }),
    JWT_SECRET: z
      .string('is required')
      .refine(
        (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS,
        `must be at least ${MIN_SECRET_LENGTH} random characters; generate one with "openssl rand -hex 32"`,
      ),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) URL' }),
    MAIL_FROM: z.string('is required'),
    OPERATOR_EMAILS: commaSeparatedSchema.pipe(z.array(emailSchema)),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_ADDRESS: z.string().optional(),
    CONTACT_EMAIL: emailSchema.optional(),
    TRUST_PROXY: z.coerce.number('must be the number of proxies in front of the server').int().min(0).default(0),
    APPLICATION_ID: z.string().default(appLinks.defaultApplicationId),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits')
      .optional(),
    ANDROID_CERT_FINGERPRINTS: commaSeparatedSchema.pipe(z.array(fingerprintSchema)),
    APP_STORE_URL: storeUrlSchema,
    PLAY_STORE_URL: storeUrlSchema,
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    queryTimeoutMs: environment.QUERY_TIMEOUT_SECONDS * 1000,
    port: environment.PORT,
    host: environment.HOST,
    publicUrl: environment.PUBLIC_URL.replace(/\/+$/, ''),
    jwtSecret: environment.JWT_SECRET,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    operatorEmails: environment.OPERATOR_EMAILS,
    operatorName: environment.OPERATOR_NAME ?? new URL(environment.PUBLIC_URL).hostname,
    operatorAddress: environment.OPERATOR_ADDRESS,
    contactEmail: environment.CONTACT_EMAIL ?? parseAddresses(environment.MAIL_FROM, { flatten: true })[0]?.address,
    trustedProxyCount: environment.TRUST_PROXY,
    applicationId: environment.APPLICATION_ID,
    appleTeamId: environment.APPLE_TEAM_ID,
    androidCertificateFingerprints: environment.ANDROID_CERT_FINGERPRINTS,
    appStoreUrl: environment.APP_STORE_URL,
    playStoreUrl: environment.PLAY_STORE_URL,
  }));

export type Settings = z.output<typeof environmentSchema>;

/** Throws one error that names every missing or invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid settings. ${problems.join('; ')}`);
}
