import type { Airport, Airway, Fix, NavigationDatabase, Runway } from './navigationDatabase';

export function findByIdent<Item extends { ident: string }>(
  items: Item[],
  ident: string | undefined,
): Item | undefined {
  return items.find((item) => item.ident === ident);
}

export function getByIdent<Item extends { ident: string }>(items: Item[], ident: string): Item {
  const item = findByIdent(items, ident);
  if (!item) throw new Error(`Unknown ident "${ident}"`);
  return item;
}

/** Returns the threshold of `runway`, named like "XBRK27", or the airport itself without a runway. */
export function getAirportFix(airport: Airport, runway?: Runway): Fix {
  return { ident: airport.ident + (runway?.ident ?? ''), position: (runway ?? airport).position };
}

/** Finds a waypoint, navaid, airport or runway threshold. */
export function findFix(database: NavigationDatabase, ident: string): Fix | undefined {
  const fix = findByIdent(database.waypoints, ident) ?? findByIdent(database.navaids, ident);
  if (fix) return { ident, position: fix.position };

  const airport = findByIdent(database.airports, ident.slice(0, 4));
  const airportFix = airport && getAirportFix(airport, findByIdent(airport.runways, ident.slice(4)));
  return airportFix?.ident === ident ? airportFix : undefined;
}

export function getFix(database: NavigationDatabase, ident: string): Fix {
  const fix = findFix(database, ident);
  if (!fix) throw new Error(`Unknown fix ident "${ident}"`);
  return fix;
}

/** Returns the idents after `fromIdent` up to `toIdent`, in either direction. Empty if one is not on `airway`. */
export function getAirwayFixIdents({ fixIdents }: Airway, fromIdent: string, toIdent: string): string[] {
  const fromIndex = fixIdents.indexOf(fromIdent);
  const toIndex = fixIdents.indexOf(toIdent);
  if (fromIndex < 0 || toIndex < 0) return [];
  return fromIndex < toIndex
    ? fixIdents.slice(fromIndex + 1, toIndex + 1)
    : fixIdents.slice(toIndex, fromIndex).reverse();
}
