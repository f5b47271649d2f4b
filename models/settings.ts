import * as z from 'zod/mini';

export const ACCENTS = ['blue', 'green', 'purple', 'orange'] as const;
export const HERO_STYLES = ['ring', 'jar', 'blocks'] as const;
export const VOICES = ['cheeky', 'neutral', 'dry'] as const;
export const LANGUAGES = ['en', 'fr', 'de'] as const;

export const settingsSchema = z.object({
  accent: z.enum(ACCENTS),
  heroStyle: z.enum(HERO_STYLES),
  voice: z.enum(VOICES),
  language: z.enum(['device', ...LANGUAGES]),
  onboarded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Accent = Settings['accent'];
export type Voice = Settings['voice'];
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_SETTINGS: Settings = {
  accent: 'blue',
  heroStyle: 'ring',
  voice: 'neutral',
  language: 'device',
  onboarded: false,
};
