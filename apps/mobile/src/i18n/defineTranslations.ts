/** A text that depends on the `count` parameter. */
export interface PluralMessage {
  one: string;
  other: string;
}

interface Messages {
  [key: string]: string | Messages;
}

/** The keys of `English`, with any text. */
type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

interface Translations<English> {
  en: English;
  de: NoInfer<Translation<English>>;
  es: NoInfer<Translation<English>>;
}

/**
 * Declares the texts of one feature. English defines the keys and the `{{placeholders}}`.
 * German addresses the user as "Sie", Spanish as "usted".
 */
export function defineTranslations<const English extends Messages>(
  translations: Translations<English>,
): Translations<English> {
  return translations;
}
