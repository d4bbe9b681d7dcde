/** Advances every number in the name: "2026/27" gives "2027/28". A name without one gets a count. */
export function suggestNextSeasonName(name: string): string {
  if (!/\d/.test(name)) return `${name} 2`;
  return name.replace(/\d+/g, (digits) => String(Number(digits) + 1).padStart(digits.length, '0'));
}
