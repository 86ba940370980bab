export interface BuildSettings {
  apiUrl: string;
  /** Open Food Facts requires a contact in the User-Agent header. */
  contactEmail: string;
}

/** Reads the settings of a production build, which the bundler inlines. */
export function readBuildSettings(): BuildSettings {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const contactEmail = process.env.EXPO_PUBLIC_CONTACT_EMAIL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is ${apiUrl}`);
  }
  if (!contactEmail) throw new Error('EXPO_PUBLIC_CONTACT_EMAIL is not set');
  return { apiUrl, contactEmail };
}
