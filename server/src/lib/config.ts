import * as z from 'zod';

const MIN_AUTH_SECRET_LENGTH = 32;

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http(s) URL' })
  .transform((url) => url.replace(/\/+$/, ''));

const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'] as const;

export const logLevelSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`));

const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string('must be set to a URL such as postgres://USER:PASSWORD@HOST:5432/DATABASE')
    .regex(/^postgres(ql)?:\/\//),
});

const configSchema = databaseConfigSchema.extend({
  AUTH_SECRET: z
    .string(`must be set to at least ${MIN_AUTH_SECRET_LENGTH} characters`)
    .min(MIN_AUTH_SECRET_LENGTH),
  PUBLIC_URL: httpUrlSchema,
  PORT: z.coerce.number('must be a port number').int().min(1).max(65_535).optional(),
  LOG_LEVEL: logLevelSchema.optional(),
  PUSH_RELAY_URL: httpUrlSchema.optional(),
  PUSH_IOS_TOPIC: z.string().default('at.staulotse.app'),
  REGIONAL_WEBCAM_BASE_URL: httpUrlSchema.optional(),
  REGIONAL_WEBCAM_LAYER_URL: httpUrlSchema.optional(),
  MOTORWAY_WEBCAM_LIST_URL: httpUrlSchema.optional(),
  MOTORWAY_WEBCAM_IMAGE_ORIGIN: httpUrlSchema.optional(),
  MOTORWAY_WEBCAM_USERNAME: z.string().optional(),
  MOTORWAY_WEBCAM_PASSWORD: z.string().optional(),
  MAP_TILE_URL: z
    .string('must be an http(s) URL template with {z}, {x} and {y}')
    .regex(/^https?:\/\/.*\{z\}/)
    .optional(),
  MAP_TILE_ATTRIBUTION: z.string().optional(),
});
export type Config = z.infer<typeof configSchema>;

/** An upstream is enabled when all of its variables are set, and disabled when none is. */
const UPSTREAM_VARIABLES = {
  pushRelay: ['PUSH_RELAY_URL'],
  regionalWebcams: ['REGIONAL_WEBCAM_BASE_URL', 'REGIONAL_WEBCAM_LAYER_URL'],
  motorwayWebcams: [
    'MOTORWAY_WEBCAM_LIST_URL',
    'MOTORWAY_WEBCAM_IMAGE_ORIGIN',
    'MOTORWAY_WEBCAM_USERNAME',
    'MOTORWAY_WEBCAM_PASSWORD',
  ],
} satisfies Record<string, (keyof Config)[]>;
export type UpstreamName = keyof typeof UPSTREAM_VARIABLES;

type Environment = Record<string, string | undefined>;

// The messages omit the values, because several variables hold secrets.
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

export function parseConfig(environment: Environment): Config {
  const config = parseEnvironment(configSchema, environment);
  for (const variables of Object.values(UPSTREAM_VARIABLES)) {
    const setVariable = variables.find((variable) => config[variable]);
    const missingVariable = variables.find((variable) => !config[variable]);
    if (setVariable && missingVariable) {
      throw new Error(`Invalid configuration: ${missingVariable} must be set with ${setVariable}`);
    }
  }
  return config;
}

let cachedConfig: Config | undefined;

export function getConfig(): Config {
  cachedConfig ??= parseConfig(process.env);
  return cachedConfig;
}

/** Validates `DATABASE_URL` alone, so that database commands need no other variable. */
export function getDatabaseUrl(): string {
  return parseEnvironment(databaseConfigSchema, process.env).DATABASE_URL;
}

export function listUnconfiguredUpstreams(config: Config): UpstreamName[] {
  const upstreamNames = Object.keys(UPSTREAM_VARIABLES) as UpstreamName[];
  return upstreamNames.filter((name) => !config[UPSTREAM_VARIABLES[name][0]]);
}
