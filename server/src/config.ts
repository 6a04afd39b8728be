import * as z from 'zod';

const requiredTextSchema = z.string().trim().min(1);
const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredTextSchema,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** The settings that the routes and jobs read. */
export const appConfigSchema = databaseConfigSchema.extend({
  HOST: requiredTextSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: originSchema,
  // Kannel treats "%" in a callback URL as a placeholder, so the secret must need no URL encoding.
  SMS_WEBHOOK_SECRET: z.string().regex(/^[\w.~-]+$/, 'expected only letters, digits and _ . ~ -'),
  TRUSTED_PROXIES: requiredTextSchema.default('loopback'),
  MAIL_FROM: requiredTextSchema,
  SUPPORT_CONTACT: requiredTextSchema.optional(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

/** Adds the settings of the production adapters. */
export const productionConfigSchema = appConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  KANNEL_URL: originSchema,
  KANNEL_USERNAME: requiredTextSchema,
  KANNEL_PASSWORD: requiredTextSchema,
  SMS_FROM: requiredTextSchema,
  FILE_STORAGE_DIRECTORY: requiredTextSchema,
});
export type ProductionConfig = z.infer<typeof productionConfigSchema>;

/** The error names every missing or invalid setting, and none of their values. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => {
    const settingName = String(issue.path[0]);
    return environment[settingName]
      ? `${settingName} is invalid (${issue.message})`
      : `${settingName} is missing`;
  });
  throw new Error(`Invalid environment: ${problems.join('; ')}`);
}
