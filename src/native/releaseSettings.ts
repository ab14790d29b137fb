import { z } from 'zod';

const googleClientIdSchema = z.string().endsWith('.apps.googleusercontent.com');

const releaseSettingsSchema = z.object({
  firebaseProjectId: z.string().regex(/^[a-z][a-z0-9-]+$/),
  firebaseApiKey: z.string().min(1),
  googleIosClientId: googleClientIdSchema,
  googleAndroidClientId: googleClientIdSchema,
  bugsnagApiKey: z.string().regex(/^[0-9a-f]{32}$/i),
});

/** `json` is the content of release.json. */
export function parseReleaseSettings(json: unknown): z.infer<typeof releaseSettingsSchema> {
  const result = releaseSettingsSchema.safeParse(json);
  if (!result.success) {
    const keys = result.error.issues.map(issue => issue.path.join('.')).join(', ');
    throw new Error(`release.json has no valid value for: ${keys}. See docs/releasing.md.`);
  }
  return result.data;
}
