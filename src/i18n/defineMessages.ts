export type Language = 'en' | 'ja';

/** The English keys without the singular forms, which Japanese lacks. */
type JapaneseMessages<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : JapaneseMessages<English[Key]>;
};

/** Makes a missing or extra Japanese key a type error. */
export function defineMessages<const English>(messages: {
  en: English;
  ja: NoInfer<JapaneseMessages<English>>;
}): typeof messages {
  return messages;
}
