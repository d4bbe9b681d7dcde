import { randomUUID } from 'node:crypto';
import { groupBy } from '@homestand/domain/common/collections';
import { LIMITS } from '@homestand/domain/common/limits';
import { getDivisionLabel, type LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { createTooLargeError, createValidationError } from '../http/errors.ts';
import { getNameKey } from './cells.ts';
import { MissingOptionError, quoteText, RowError } from './errors.ts';

const FIRST_DIVISION_NAME = 'Division 1';
/** football-data.co.uk's codes: "E0", "SP1", "EC". */
const DIVISION_CODE_PATTERN = /^(?:(?:[BDEFGINPT]|S[CP])\d|EC)$/i;

/** A stored or planned division, team or venue. saveNewEntities replaces a planned one's temporary id. */
export interface Entity {
  id: string;
  name: string;
}

export interface TeamEntity extends Entity {
  /** Undefined for an academy. */
  division?: Entity;
}

/** Resolves a file's names to a league's divisions, teams and venues, and plans the missing ones without writing. */
export class NameResolver {
  readonly newDivisions: Entity[] = [];
  readonly newTeams: TeamEntity[] = [];
  readonly newVenues: Entity[] = [];
  readonly notices = new Set<string>();
  readonly storedTeams: TeamEntity[];

  private readonly storedDivisions: Entity[];
  private readonly selectedDivision: Entity | undefined;
  private readonly divisionsByKey: Map<string, Entity[]>;
  private readonly teamsByKey: Map<string, TeamEntity[]>;
  private readonly venuesByKey: Map<string, Entity[]>;
  /** Divisions with a team whose name another division uses too, as clubs with several sides do. */
  private readonly divisionsWithSharedNames = new Set<Entity>();

  /** An academy is one team, whichever divisions its competitors enter. */
  readonly hasAcademies: boolean;

  constructor({ sport, divisions, teams, venues }: LeagueDetail, divisionId: string | undefined) {
    this.hasAcademies = getSportRules(sport).hasCompetitors ?? false;
    this.storedDivisions = divisions.map((division) => ({
      id: division.id,
      name: getDivisionLabel(division, divisions),
    }));
    this.selectedDivision = this.storedDivisions.find(({ id }) => id === divisionId);
    if (divisionId && !this.selectedDivision)
      throw createValidationError({ divisionId: "Choose one of this season's divisions." });
    this.storedTeams = this.storedDivisions.flatMap((division) =>
      teams.filter((team) => team.divisionId === division.id).map(({ id, name }) => ({ id, name, division })),
    );
    if (this.hasAcademies) this.storedTeams.push(...teams.filter((team) => team.divisionId === null));
    this.divisionsByKey = groupByName(this.storedDivisions);
    this.teamsByKey = groupByName(this.storedTeams);
    this.venuesByKey = groupByName(venues);
    for (const namesakes of this.teamsByKey.values()) this.recordSharedName(namesakes);
  }

  /**
   * Maps a file's only division name, when the league lacks it, to the selected division or to that of its teams.
   * Clubs reuse team names across divisions, so the teams decide only for a code. Any other name requires divisionId.
   */
  aliasDivision(divisionNames: (string | undefined)[], teamNames: string[]): void {
    if (this.hasAcademies) return;
    const [name, ...otherNames] = new Set(divisionNames.filter((candidate) => candidate !== undefined));
    if (
      !name ||
      otherNames.some((other) => getNameKey(other) !== getNameKey(name)) ||
      this.divisionsByKey.has(getNameKey(name))
    )
      return;
    const namesakeLists = [...new Set(teamNames)].map((teamName) => this.findTeams(teamName));
    const candidates = this.storedDivisions.filter(
      (division) => this.storedTeams.length === 0 || this.isMostlyListed(division, namesakeLists),
    );
    const division = this.selectedDivision ?? getOnlyItem(candidates);
    if (!division) return;
    if (!this.selectedDivision && this.storedTeams.length > 0 && !DIVISION_CODE_PATTERN.test(name)) {
      throw new MissingOptionError(
        'divisionId',
        `There is no division called ${quoteText(name)}, and ${division.name} has teams with these names. Choose the division that the file is for. If it is a new one, add it in Divisions first.`,
      );
    }
    this.divisionsByKey.set(getNameKey(name), [division]);
    this.notices.add(
      `${quoteText(name)} is read as ${division.name}. To keep them apart, add a division with that name first.`,
    );
  }

  /** Without `name`: the selected division, if any. */
  resolveDivision(name: string | undefined): Entity | undefined {
    return name === undefined
      ? this.selectedDivision
      : this.findOrPlanEntity(name, this.divisionsByKey, this.newDivisions);
  }

  resolveVenue(name: string): Entity {
    return this.findOrPlanEntity(name, this.venuesByKey, this.newVenues);
  }

  resolveAcademy(name: string): TeamEntity {
    return selectByName(this.findTeams(name), name) ?? this.planTeam(name);
  }

  /** The team that a row's division belongs to: the home team or a player's team. */
  resolveTeam(name: string, division: Entity | undefined, opponentName?: string): TeamEntity {
    const namesakes = this.findTeams(name);
    if (this.hasAcademies && namesakes.length === 1) return namesakes[0] as TeamEntity;
    if (!division) return getOnlyItem(namesakes) ?? this.resolveOpponent(name, this.inferDivision(name, opponentName));
    if (
      namesakes.some((team) => team.division === division) ||
      this.storedTeams.some((team) => team.division === division)
    ) {
      return this.resolveOpponent(name, division);
    }
    return this.planTeam(name, division);
  }

  /** A team of `division`, or of another one in a game between divisions. */
  resolveOpponent(name: string, division: Entity): TeamEntity {
    const namesakes = this.findTeams(name);
    const member = selectByName(
      namesakes.filter((team) => team.division === division),
      name,
    );
    if (member) return member;
    if (namesakes.length === 0 || this.divisionsWithSharedNames.has(division)) return this.planTeam(name, division);
    const team = getOnlyItem(namesakes);
    if (!team)
      throw new RowError(
        `Several other divisions have a team called ${name}, but ${division.name} has none. Give its division, or add the team first.`,
      );
    if (!this.hasAcademies) this.notices.add(`${team.name} is read as the team in ${team.division?.name}.`);
    return team;
  }

  /** True when `division` and a file have at least half of the smaller one's teams in common. */
  private isMostlyListed(division: Entity, namesakeLists: TeamEntity[][]): boolean {
    const members = this.storedTeams.filter((team) => team.division === division);
    const commonCount = members.filter((team) => namesakeLists.some((teams) => teams.includes(team))).length;
    return commonCount > 0 && commonCount * 2 >= Math.min(members.length, namesakeLists.length);
  }

  private findTeams(name: string): TeamEntity[] {
    return this.teamsByKey.get(getNameKey(name)) ?? [];
  }

  /** For a row that names none. */
  inferDivision(teamName: string, opponentName = ''): Entity {
    if (this.storedDivisions.length === 0 && this.newDivisions.length === 0) this.resolveDivision(FIRST_DIVISION_NAME);
    const division =
      getOnlyItem(this.findTeams(opponentName))?.division ??
      getOnlyItem([...this.storedDivisions, ...this.newDivisions]);
    if (division) return division;
    if (this.storedDivisions.length === 0) throw new RowError(`The division of ${teamName} is missing.`);
    throw new MissingOptionError('divisionId', `The file gives no division for ${teamName}. Which division is it for?`);
  }

  private planTeam(name: string, division?: Entity): TeamEntity {
    const namesakes = this.findTeams(name);
    const storedNamesake = namesakes.find((team) => this.storedTeams.includes(team));
    if (storedNamesake?.division && division && this.newDivisions.includes(division)) {
      throw new RowError(
        `${name} plays in ${storedNamesake.division.name}, and there is no division called ${quoteText(division.name)}. Correct the name, or add that division first.`,
      );
    }
    const team = { id: randomUUID(), name, division };
    this.teamsByKey.set(getNameKey(name), [...namesakes, team]);
    this.recordSharedName([...namesakes, team]);
    return this.appendEntity(this.newTeams, team);
  }

  private recordSharedName(namesakes: TeamEntity[]): void {
    const divisions = new Set(namesakes.flatMap((team) => team.division ?? []));
    if (divisions.size > 1) for (const division of divisions) this.divisionsWithSharedNames.add(division);
  }

  private findOrPlanEntity(name: string, entitiesByKey: Map<string, Entity[]>, newEntities: Entity[]): Entity {
    const key = getNameKey(name);
    const knownEntity = selectByName(entitiesByKey.get(key) ?? [], name);
    if (knownEntity) return knownEntity;
    const entity = { id: randomUUID(), name };
    entitiesByKey.set(key, [entity]);
    return this.appendEntity(newEntities, entity);
  }

  private appendEntity<Item extends Entity>(entities: Item[], entity: Item): Item {
    entities.push(entity);
    if (this.newDivisions.length + this.newTeams.length + this.newVenues.length > LIMITS.importNewNames) {
      throw createTooLargeError(
        `One import can add at most ${LIMITS.importNewNames.toLocaleString('en')} teams, divisions and venues.`,
      );
    }
    return entity;
  }
}

function groupByName<Item extends Entity>(entities: Item[]): Map<string, Item[]> {
  return groupBy(entities, ({ name }) => getNameKey(name));
}

/** "Court 1 2" and "Court 12" share a key, so the exact spelling wins. */
function selectByName<Item extends Entity>(entities: Item[], name: string): Item | undefined {
  return entities.find((entity) => entity.name === name) ?? entities[0];
}

function getOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}
