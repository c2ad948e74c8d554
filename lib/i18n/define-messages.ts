type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

/**
 * Pairs an area's English text with its Japanese text; a key missing from either is a type error.
 * Japanese keeps both the `_one` and `_other` keys because Hermes has no `Intl.PluralRules`, and
 * i18next then applies the English rule to every language.
 */
export function defineMessages<Messages>(messages: {
  en: Messages;
  ja: NoInfer<Translation<Messages>>;
}) {
  return messages;
}
