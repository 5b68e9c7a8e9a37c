export const LANGUAGES = ['en', 'ur'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One message in every language. `{{name}}` marks a value that is filled in. */
export type Translation = Record<Language, string>;
