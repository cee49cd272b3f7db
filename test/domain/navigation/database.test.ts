import databaseJson from '../../../content/navigation/database.json';
import { navigationDatabaseSchema } from '../../../scripts/content/navigationSchema';
import { getBearingDeg, getDistanceNm, RADIANS_PER_DEGREE } from '../../../src/domain/navigation/coordinates';
import { findByIdent, findFix, getByIdent, getFix } from '../../../src/domain/navigation/databaseQueries';
import {
  APPROACH_TYPES,
  GLIDE_PATH_DEG,
  THRESHOLD_CROSSING_HEIGHT_FT,
} from '../../../src/domain/navigation/navigationDatabase';
import { loadCompanyRoute } from '../../../src/domain/navigation/routeEdits';

const FEET_PER_NM = 6076.12;
const database = navigationDatabaseSchema.parse(databaseJson);
const { airports, navaids, waypoints, airways, holds } = database;
const approaches = airports.flatMap((airport) =>
  airport.approaches.map((approach) => ({
    airport,
    approach,
    runway: getByIdent(airport.runways, approach.runwayIdent),
  })),
);

describe('the navigation database', () => {
  it('has unique fix idents', () => {
    const idents = [...airports, ...navaids, ...waypoints].map(({ ident }) => ident);
    expect(idents.filter((ident, index) => idents.indexOf(ident) !== index)).toEqual([]);
  });

  it('defines every fix that it refers to', () => {
    const legs = airports.flatMap(({ sids, stars, approaches: airportApproaches }) => [
      ...[...sids, ...stars]
        .flatMap((procedure) => [procedure, ...procedure.transitions])
        .flatMap((procedure) => procedure.legs),
      ...airportApproaches.flatMap((approach) => [
        ...approach.vias.flatMap((via) => via.legs),
        ...approach.legs,
        ...approach.missedApproachLegs,
      ]),
    ]);
    const idents = [
      ...[...legs, ...holds].map(({ fixIdent }) => fixIdent),
      ...airways.flatMap(({ fixIdents }) => fixIdents),
    ];
    expect(idents.filter((ident) => !findFix(database, ident))).toEqual([]);
  });

  it('links SIDs and STARs to runways of their airport', () => {
    const unknownIdents = airports.flatMap(({ sids, stars, runways }) =>
      [...sids, ...stars].flatMap(({ runwayIdents }) =>
        runwayIdents.filter((ident) => !findByIdent(runways, ident)),
      ),
    );
    expect(unknownIdents).toEqual([]);
  });

  it.each(database.companyRoutes)('has connected airways in $ident', (companyRoute) => {
    expect(() => loadCompanyRoute(database, companyRoute)).not.toThrow();
  });

  it('offers every approach type at XBRK', () => {
    expect(new Set(getByIdent(airports, 'XBRK').approaches.map(({ type }) => type))).toEqual(
      new Set(APPROACH_TYPES),
    );
  });

  it.each(airports.flatMap(({ runways }) => runways))(
    'numbers runway $ident by its course',
    ({ ident, courseDeg }) => {
      expect(Number(ident)).toBe(Math.round(courseDeg / 10));
    },
  );
});

describe.each(approaches)('$airport.ident $approach.ident', ({ airport, approach, runway }) => {
  const finalLeg = approach.legs[approach.legs.length - 1];

  it('is aligned with the runway', () => {
    const bearingsDeg = approach.legs.map(({ fixIdent }) =>
      Math.round(getBearingDeg(getFix(database, fixIdent).position, runway.position)),
    );
    expect(new Set(bearingsDeg)).toEqual(new Set([runway.courseDeg]));
  });

  it('descends at 3° from the final approach fix', () => {
    const heightFt =
      (finalLeg.altitudeConstraint?.altitudeFt ?? 0) - airport.elevationFt - THRESHOLD_CROSSING_HEIGHT_FT;
    const distanceFt =
      getDistanceNm(getFix(database, finalLeg.fixIdent).position, runway.position) * FEET_PER_NM;
    expect(Math.atan2(heightFt, distanceFt) / RADIANS_PER_DEGREE).toBeCloseTo(GLIDE_PATH_DEG, 1);
  });

  it('has the station that its type needs', () => {
    const stationTypes = {
      ILS: runway.localizer && 'ILS',
      LOC: runway.localizer && 'LOC',
      RNAV: 'RNAV',
    } as Record<string, string | undefined>;
    expect(stationTypes[approach.type] ?? findByIdent(navaids, approach.navaidIdent)?.type).toBe(
      approach.type,
    );
  });

  it('ends its missed approach at one of its vias', () => {
    expect(approach.vias.map(({ ident }) => ident)).toContain(approach.missedApproachLegs.at(-1)?.fixIdent);
  });
});
