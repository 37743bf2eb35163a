import { useState } from 'react';

export interface Search {
  /** The text to search for, which follows the field after a pause in typing. */
  text: string;
  setText: (text: string) => void;
  clearText: () => void;
  /** Changes with each `clearText`, which empties the field. */
  clearCount: number;
}

/** Pass the result to a `SearchField`. Keystrokes render only that field, not its screen. */
export function useSearch(): Search {
  const [text, setText] = useState('');
  const [clearCount, setClearCount] = useState(0);

  function clearText(): void {
    setText('');
    setClearCount((count) => count + 1);
  }

  return { text, setText, clearText, clearCount };
}
