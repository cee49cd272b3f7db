export interface ScreenAppearance {
  type: 'screen';
}

export type ConsoleAppearance = ScreenAppearance;
