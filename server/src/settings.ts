import { tokenSchema } from '@trip-recorder/contract';
import { z } from 'zod';

const MIN_TOKEN_LENGTH = 32;
const TOKEN_HINT = 'Generate one with: openssl rand -hex 32';
const PORT_MESSAGE = 'must be an integer from 0 to 65535';

/** `tokenSchema` is the app's rule, so the server accepts only a token that the app can send. */
export const tokenSettingSchema = z.object({
  API_TOKEN: z
    .string(`is not set. ${TOKEN_HINT}`)
    .pipe(tokenSchema)
    .refine(
      (token) => token.length >= MIN_TOKEN_LENGTH,
      `must have at least ${MIN_TOKEN_LENGTH} characters. ${TOKEN_HINT}`,
    ),
});

export const serverSettingsSchema = tokenSettingSchema.extend({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://USER:PASSWORD@HOST:5432/DATABASE',
  }),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .refine((port) => Number.isInteger(port) && port >= 0 && port <= 65535, PORT_MESSAGE)
    .default(8787),
});

/** Treats a blank variable as unset. Throws one line per invalid variable, without its value. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
    throw new Error(lines.join('\n'));
  }
  return result.data;
}
