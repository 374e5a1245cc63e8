import { getViennaDateTime } from '@staulotse/core/viennaTime';

let cachedHolidays: { year: number; dates: string[] } | undefined;

/** Lists the Austrian public holidays of this Vienna year and the next, as YYYY-MM-DD. */
export async function listPublicHolidays(now: Date): Promise<string[]> {
  const year = Number(getViennaDateTime(now).date.slice(0, 4));
  if (cachedHolidays?.year !== year) {
    // The library holds the rules of every country, so a process loads it only on first use.
    const { default: Holidays } = await import('date-holidays');
    const calendar = new Holidays('AT', { types: ['public'] });
    const holidays = [...calendar.getHolidays(year), ...calendar.getHolidays(year + 1)];
    // Ascension Day can fall on 1 May.
    cachedHolidays = { year, dates: [...new Set(holidays.map(({ date }) => date.slice(0, 10)))] };
  }
  return cachedHolidays.dates;
}
