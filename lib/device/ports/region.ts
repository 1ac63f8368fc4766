// What the system's language and region settings say about dates and times.
export interface RegionSettings {
  /** ISO 3166, such as KR; null when the system names none. */
  region: string | null;
  hour12: boolean;
  /** 0 is Sunday, as in `Date`. */
  firstWeekday: number;
}
