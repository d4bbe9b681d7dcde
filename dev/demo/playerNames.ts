import type { DivisionDefinition } from './leagueDefinitions.ts';
import type { Random } from './random.ts';

const MALE_NAMES =
  'Tomás Callum Idris Mateo Jonas Kwame Rafael Owen Yusuf Andrés Felix Marcus João Ravi Declan Noah Iñaki Theo'.split(
    ' ',
  );
const FEMALE_NAMES =
  'Lucía Freya Amara Inês Hannah Priya Marta Zoë Niamh Camila Jule Keisha Noor Elena Maren Sofía Tess Yuki'.split(' ');
const SURNAMES =
  "Okafor Hernández Whitlock Müller O'Rourke Nakamura Peña Adeyemi Kowalski Brandt Gonçalves Patel Lindqvist Ibáñez Doyle Mensah Castellanos-Villareal Reid Yılmaz Novak Ashworth Quiroga Tran Bianchi Holloway Farah".split(
    ' ',
  );

const GIVEN_NAMES = {
  Men: MALE_NAMES,
  Youth: MALE_NAMES,
  Women: FEMALE_NAMES,
  Mixed: [...MALE_NAMES, ...FEMALE_NAMES],
};

/** Surnames are distinct within one call, as short labels in box scores need. */
export function createPlayerNames(random: Random, category: DivisionDefinition['category'], count: number): string[] {
  const surnames = new Set<string>();
  while (surnames.size < count) surnames.add(random.pickItem(SURNAMES));
  return [...surnames].map((surname) => `${random.pickItem(GIVEN_NAMES[category])} ${surname}`);
}
