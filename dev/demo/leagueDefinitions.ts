import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import type { Sport } from '@homestand/domain/sports/sport';

export interface DivisionDefinition {
  name: string;
  category: 'Men' | 'Women' | 'Mixed' | 'Youth';
  teamNames: string[];
}

export interface LeagueDefinition {
  name: string;
  sport: Sport;
  timeZone: string;
  settings?: Partial<GameSettings>;
  rosterSize: number;
  /** Local start times of a matchday's games, as HH:mm. */
  startTimes: string[];
  /** Days from today to the next matchday. Matchdays are a week apart. */
  daysUntilNextMatchday: number;
  venues: { name: string; note?: string }[];
  divisions: DivisionDefinition[];
}

/** Every name here is invented. */
export const LEAGUE_DEFINITIONS: LeagueDefinition[] = [
  {
    name: 'Riverside Amateur League',
    sport: 'football',
    timeZone: 'Europe/London',
    rosterSize: 14,
    startTimes: ['18:00', '20:00'],
    daysUntilNextMatchday: 0,
    venues: [
      { name: 'Millfield Park, Pitch 1', note: 'Park on Canal Street. No metal studs.' },
      { name: 'The Old Gasworks Ground' },
      { name: "St Brendan's College 3G", note: 'Use the side gate behind the sports hall.' },
      { name: 'Ferry Lane Recreation Ground' },
    ],
    divisions: [
      {
        name: 'Premier',
        category: 'Men',
        teamNames: [
          'Harbour Rovers',
          'Deportivo Atlético San Martín',
          'Northgate Wanderers',
          'Ironworks FC',
          'Old Cartographers',
          'Sporting São Bento',
          'Kingfisher Athletic',
          'Royal Oak & Railway Tavern Social Club B',
        ],
      },
      {
        name: "Women's First",
        category: 'Women',
        teamNames: ['Harbour Belles', 'Larkhill United', 'Águilas del Norte', 'Weavers Town'],
      },
      {
        name: 'Under 17',
        category: 'Youth',
        teamNames: [
          'Harbour Rovers U17',
          'Northgate Wanderers U17',
          "St Brendan's College Colts U17",
          'Ferry Lane Falcons U17',
        ],
      },
    ],
  },
  {
    name: 'Lakeshore Hoops',
    sport: 'basketball',
    timeZone: 'America/Chicago',
    rosterSize: 9,
    startTimes: ['18:30', '19:45', '21:00'],
    daysUntilNextMatchday: 1,
    venues: [{ name: 'Garfield Fieldhouse', note: 'Indoor shoes only. Enter by door 4.' }, { name: 'Pier Street Gym' }],
    divisions: [
      {
        name: 'Open',
        category: 'Men',
        teamNames: [
          'Uptown Comets',
          'Pilsen Jaguares',
          'Stockyard Steel',
          'Night Shift',
          'Canal Street Ballers',
          'Wrightwood Owls',
        ],
      },
      {
        name: 'Under 15',
        category: 'Youth',
        teamNames: ['Uptown Comets U15', 'Lakeview Sparks U15', 'Garfield Gators U15', 'Bridgeport Bolts U15'],
      },
    ],
  },
  {
    name: 'Liga de Béisbol del Valle',
    sport: 'baseball',
    timeZone: 'America/Mexico_City',
    rosterSize: 12,
    startTimes: ['09:30', '13:00'],
    daysUntilNextMatchday: 3,
    venues: [
      { name: 'Campo Los Nogales', note: 'Gradas sin sombra: trae gorra.' },
      { name: 'Unidad Deportiva Peñuelas' },
    ],
    divisions: [
      {
        name: 'Primera Fuerza',
        category: 'Men',
        teamNames: [
          'Cañeros de San Andrés',
          'Mineros del Cobre',
          'Halcones de Peñuelas',
          'Ferrocarrileros',
          'Tecolotes del Río',
          'Alacranes Rojos',
        ],
      },
    ],
  },
  {
    name: 'Cedar County Softball',
    sport: 'softball',
    timeZone: 'America/New_York',
    rosterSize: 11,
    startTimes: ['18:00', '19:30'],
    daysUntilNextMatchday: 2,
    venues: [{ name: 'Veterans Field', note: 'Lights go off at 10 pm.' }, { name: 'Orchard Road Diamond' }],
    divisions: [
      {
        name: 'Fastpitch',
        category: 'Women',
        teamNames: ['Cedar Falls Fury', 'Dirt Divas', 'Maple Street Mavericks', "O'Malley's Hardware", 'Blue Herons'],
      },
    ],
  },
  {
    name: 'Stadtliga Süd Volleyball',
    sport: 'volleyball',
    timeZone: 'Europe/Berlin',
    rosterSize: 9,
    startTimes: ['14:00', '16:30'],
    daysUntilNextMatchday: 2,
    venues: [{ name: 'Sporthalle am Mühlbach', note: 'Eingang über den Schulhof.' }, { name: 'Lindenhalle' }],
    divisions: [
      {
        name: 'Bezirksklasse',
        category: 'Women',
        teamNames: [
          'SV Grün-Weiß Mühlbach II',
          'TV Lindenau',
          'VC Höhenkirch',
          'Blockparty Süd',
          'TSG Rebberg III',
          'Netzroller 09',
        ],
      },
    ],
  },
  {
    name: 'Circuito de Pádel Costa Azul',
    sport: 'padel',
    timeZone: 'Europe/Madrid',
    rosterSize: 2,
    startTimes: ['19:00', '20:30'],
    daysUntilNextMatchday: 4,
    venues: [
      { name: 'Club El Faro, Pista 2', note: 'Recoge las bolas en recepción.' },
      { name: 'Pádel Indoor La Marina' },
    ],
    divisions: [
      {
        name: 'Primera',
        category: 'Mixed',
        teamNames: ['Los del Globo', 'Bandeja y Víbora', 'Doble Pared', 'Punto de Oro', 'Por Tres', 'La Chiquita'],
      },
    ],
  },
  {
    name: 'Starlite Lanes Mixed Fours',
    sport: 'bowling',
    settings: { handicapPercent: 80, handicapBase: 200 },
    timeZone: 'America/Denver',
    rosterSize: 4,
    startTimes: ['19:00'],
    daysUntilNextMatchday: 6,
    venues: [
      { name: 'Starlite, lanes 1–2', note: 'Practice starts 10 minutes early.' },
      { name: 'Starlite, lanes 3–4' },
      { name: 'Starlite, lanes 5–6' },
    ],
    divisions: [
      {
        name: 'Classic',
        category: 'Mixed',
        teamNames: [
          'Split Decision',
          'Gutter Royalty',
          'Spare Parts',
          'The Turkey Club',
          'Lane Rangers',
          "Dot's Diner",
        ],
      },
    ],
  },
];
