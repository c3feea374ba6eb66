import { siteDateTime, siteOffset } from '@site-records/domain';

/** "6 Jan 2027, 7:42 am (UTC+11:00)": how every PDF gives a time. */
export const timeWithOffset = (instant: string, timeZone: string) =>
  `${siteDateTime(instant, timeZone)} (UTC${siteOffset(instant, timeZone)})`;
