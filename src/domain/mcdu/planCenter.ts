import type { NavigationPicture } from './navigationPicture';
import type { McduScreen } from './screen';

/** The data rows of lines 2, 1, 3, 4 and 5. On F-PLN, line 2 is the reference waypoint of the ND's PLAN mode. */
const CANDIDATE_ROW_INDEXES = [4, 2, 6, 8, 10];

/** Returns the waypoint of any plan that `screen` lists nearest to its second line. */
export function findCenterIdent(screen: McduScreen, picture: NavigationPicture): string | undefined {
  const { activePath, temporaryPath, secondaryPath, missedApproachPath } = picture;
  const idents = [...activePath, ...temporaryPath, ...secondaryPath, ...missedApproachPath].map(
    ({ ident }) => ident,
  );
  return CANDIDATE_ROW_INDEXES.map((rowIndex) => screen[rowIndex]?.[0]?.text.match(/^[A-Z0-9]+/)?.[0]).find(
    (ident) => ident !== undefined && idents.includes(ident),
  );
}
