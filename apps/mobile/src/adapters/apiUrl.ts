import { z } from 'zod';

const apiUrlSchema = z.url({ protocol: /^https$/ });

/** Returns the API's address without a trailing slash. Health data travels over HTTPS only. */
export function parseApiUrl(value: unknown): string {
  const apiUrl = apiUrlSchema.safeParse(value);
  if (!apiUrl.success) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL when the app is built, received ${JSON.stringify(value)}`,
    );
  }
  return apiUrl.data.replace(/\/+$/, '');
}
