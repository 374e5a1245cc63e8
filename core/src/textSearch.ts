/** Maps the spellings of a name to one form: "Brücke", "bruecke" and "brucke" become "brucke". */
function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/[\s.,;:/()\-–—]+/g, ' ')
    .replace(/\bsankt\b/g, 'st')
    .replace(/\b([abls]) ?0*(\d)/g, '$1$2');
}

/** `queryWord` may join consecutive words: "Salzburgerstraße" matches "Salzburger Straße". */
function containsWord(textWords: readonly string[], queryWord: string): boolean {
  return textWords.some(
    (word, index) =>
      word.includes(queryWord) || textWords.slice(index).join('').startsWith(queryWord),
  );
}

/** Returns the items whose text contains every word of `query`. "A 7" and "A07" match "A7". */
export function filterBySearchQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const queryWords = normalizeSearchText(query).split(' ').filter(Boolean);
  if (queryWords.length === 0) return [...items];
  return items.filter((item) => {
    const textWords = normalizeSearchText(getText(item)).split(' ');
    return queryWords.every((queryWord) => containsWord(textWords, queryWord));
  });
}
