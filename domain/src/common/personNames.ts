/** Past maxLength characters, "Ana Ruiz" becomes "A. Ruiz", so that truncation does not take the surname. */
export function shortenFirstName(name: string, maxLength: number): string {
  const [firstName = '', ...otherNames] = name.split(' ');
  if (name.length <= maxLength || otherNames.length === 0) return name;
  return [`${[...firstName][0]}.`, ...otherNames].join(' ');
}
