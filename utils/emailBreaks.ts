const ZERO_WIDTH_SPACE = '\u200b';

/** Lets each e-mail address in `text` wrap before "@" and its dots. The result is for display only. */
export function insertEmailBreaks(text: string): string {
  return text.replace(/\S+/g, (word) =>
    word.includes('@') ? word.replace(/\b[@.]\b/g, `${ZERO_WIDTH_SPACE}$&`) : word,
  );
}
