/** The settings that every device needs in order to apply the rules as the server does. */
export interface Organisation {
  name: string;
  /** Decides every calendar date, whatever zone a phone or server is in. */
  timeZone: string;
  mapTileUrl: string | null;
}
