const SENTENCE_PATTERN = /[^。\n]+。?/g;

// A phrase ends with a comma; with a particle, verb ending, middle dot or space before a new word; or
// before a polite prefix. This is a heuristic: a missed boundary only makes one phrase longer.
const PHRASE_BOUNDARY_PATTERN =
  /(、|[はがをにへとでのもやてらばかたる](?=[ァ-ヺ一-鿿\dA-Z¥「])|[・ ](?=[ァ-ヺ一-鿿])|を|[ぁ-ん](?=[おご][一-鿿]|もう))/g;

/** Splits Japanese `text` into sentences, and each sentence into phrases that read as a unit. */
export function splitIntoPhrases(text: string): string[][] {
  const sentences = text.match(SENTENCE_PATTERN) ?? [];
  return sentences.map((sentence) =>
    sentence.replace(PHRASE_BOUNDARY_PATTERN, '$1\n').split('\n').filter(Boolean),
  );
}

/** Whether `text` is Japanese throughout. An English sentence that quotes a title is not. */
export function isJapaneseText(text: string): boolean {
  return /[ぁ-ヺ一-鿿]/.test(text) && !/[a-z]/.test(text);
}
