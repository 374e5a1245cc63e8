import type { DelayedSegment } from './delay';
import type { Locale } from './schemas/profile';
import type { SpeedCheck } from './schemas/speedCheck';

const MAX_LISTED_ROAD_COUNT = 3;

const ENGLISH_TERMS = {
  departure: 'Departure',
  totalDelay: 'min delay',
  accidentOnRoute: 'accident on your route',
  speedCheck: 'speed check',
  speedChecks: 'speed checks',
  onRoute: 'On your route',
  andMore: 'and more',
  causes: {
    accident: 'Accident',
    congestion: 'Congestion',
    weather: 'Weather',
    roadworks: 'Roadworks',
    other: 'Disruption',
    unknown: 'Delay',
  },
};

const TERMS: Record<Locale, typeof ENGLISH_TERMS> = {
  en: ENGLISH_TERMS,
  de: {
    departure: 'Abfahrt',
    totalDelay: 'min Zeitverlust',
    accidentOnRoute: 'Unfall auf Ihrer Route',
    speedCheck: 'Radarkontrolle',
    speedChecks: 'Radarkontrollen',
    onRoute: 'Auf Ihrer Route',
    andMore: 'und weitere',
    causes: {
      accident: 'Unfall',
      congestion: 'Überlastung',
      weather: 'Wetter',
      roadworks: 'Baustelle',
      other: 'Behinderung',
      unknown: 'Verzögerung',
    },
  },
};

export interface WarningText {
  title: string;
  body: string;
}

function formatTitle(locale: Locale, departureTime: string, summary: string): string {
  return `${TERMS[locale].departure} ${departureTime} – ${summary}`;
}

/** Formats a line such as "Accident: Treffling – Dornach (A7), +7 min". */
function formatSegmentLine(locale: Locale, { segment, status }: DelayedSegment): string {
  const { name, road } = segment;
  const cause = TERMS[locale].causes[status.delayType ?? 'unknown'];
  const location = road && !name.includes(road) ? `${name} (${road})` : name;
  const delay = status.delayMin > 0 ? `, +${status.delayMin} min` : '';
  return `${cause}: ${location}${delay}`;
}

/** A total of 0 min implies an accident, which is the only other reason for a delay warning. */
export function formatDelayWarning(
  locale: Locale,
  departureTime: string,
  totalDelayMin: number,
  listedSegments: readonly DelayedSegment[],
): WarningText {
  const terms = TERMS[locale];
  const summary =
    totalDelayMin > 0 ? `${totalDelayMin} ${terms.totalDelay}` : terms.accidentOnRoute;
  return {
    title: formatTitle(locale, departureTime, summary),
    body: listedSegments.map((entry) => formatSegmentLine(locale, entry)).join('\n'),
  };
}

export function formatSpeedCheckWarning(
  locale: Locale,
  departureTime: string,
  speedChecks: readonly SpeedCheck[],
): WarningText {
  const terms = TERMS[locale];
  const summary =
    speedChecks.length === 1 ? terms.speedCheck : `${speedChecks.length} ${terms.speedChecks}`;
  const roadNames = [...new Set(speedChecks.map(({ roadName }) => roadName))];
  const suffix = roadNames.length > MAX_LISTED_ROAD_COUNT ? ` ${terms.andMore}` : '';
  return {
    title: formatTitle(locale, departureTime, summary),
    body: `${terms.onRoute}: ${roadNames.slice(0, MAX_LISTED_ROAD_COUNT).join(', ')}${suffix}`,
  };
}
