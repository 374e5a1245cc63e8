import { groupItems } from './collections';
import type { FreshStatusIndex } from './delay';
import { HOUR_MS, MINUTE_MS } from './duration';
import { decodePath, projectOntoPath } from './geometry';
import { isHeadingAligned, type SegmentLocator } from './nearestSegment';
import type { Coordinate } from './schemas/common';
import { reportCategorySchema, type JamReport, type ReportCategory } from './schemas/report';
import type { Segment } from './schemas/segment';

export const OUTDATED_REPORT_AGE_MS = HOUR_MS;
const LATE_REPORT_DELAY_MS = 2 * MINUTE_MS;

export interface ReportGroup {
  key: string;
  /** Null if the reports have no location or no segment is near them. */
  segment: Segment | null;
  /** True if `segment` has an opposite and no report's heading decides between the two. */
  isDirectionUnknown: boolean;
  reports: JamReport[];
}

interface ReportMatch {
  report: JamReport;
  segment: Segment | null;
  isDirectionUnknown: boolean;
}

export function getReportCoordinate({ lat, lng }: JamReport): Coordinate | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** True for a report that waited in a phone's offline queue. */
export function isReportLate({ createdAt, receivedAt }: JamReport): boolean {
  return Date.parse(receivedAt) - Date.parse(createdAt) > LATE_REPORT_DELAY_MS;
}

/** Counts the reports of each category that occurs, in descending order of count. */
export function countCategories(
  reports: readonly JamReport[],
): { category: ReportCategory; count: number }[] {
  return reportCategorySchema.options
    .map((category) => ({
      category,
      count: reports.filter((report) => report.category === category).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}

function matchReport(report: JamReport, locateSegment: SegmentLocator): ReportMatch {
  const { headingDeg } = report;
  const coordinate = getReportCoordinate(report);
  const segment = coordinate && locateSegment(coordinate, headingDeg);
  if (!coordinate || !segment?.oppositeSegmentId) {
    return { report, segment, isDirectionUnknown: false };
  }
  // A hotspot has no bearing, and the heading of a car on a side road fits neither direction.
  const { bearingDeg } = projectOntoPath(coordinate, decodePath(segment.geometry));
  const isDirectionUnknown =
    headingDeg === null || bearingDeg === null || !isHeadingAligned(headingDeg, bearingDeg);
  return { report, segment, isDirectionUnknown };
}

function getPairKey({ segment }: ReportMatch): string {
  return JSON.stringify([segment?.id, segment?.oppositeSegmentId].sort());
}

/**
 * Returns the direction that most headings indicate. Without a heading it returns the segment of
 * the oldest report, which does not change when further reports arrive.
 */
function findPrevailingSegment(pairMatches: readonly ReportMatch[]): Segment | null {
  const directedMatches = pairMatches.filter((match) => !match.isDirectionUnknown).reverse();
  const [largestGroup] = [...groupItems(directedMatches, ({ segment }) => segment).values()].sort(
    (left, right) => right.length - left.length,
  );
  return (largestGroup?.[0] ?? pairMatches[pairMatches.length - 1]).segment;
}

/** A phone in standing traffic has no heading, so its report joins the prevailing direction. */
function resolveUnknownDirections(matches: readonly ReportMatch[]): ReportMatch[] {
  const prevailingSegments = new Map<string, Segment | null>();
  for (const [pairKey, pairMatches] of groupItems(matches, getPairKey)) {
    prevailingSegments.set(pairKey, findPrevailingSegment(pairMatches));
  }
  return matches.map((match) =>
    match.isDirectionUnknown
      ? { ...match, segment: prevailingSegments.get(getPairKey(match)) ?? null }
      : match,
  );
}

function getGroupKey({ report, segment }: ReportMatch): string {
  if (segment) return `segment:${segment.id}`;
  // A voice message can name the location, so the editor assigns its report individually.
  if (report.voiceKey) return `report:${report.id}`;
  return getReportCoordinate(report) ? 'unmatched' : 'unlocated';
}

/** Groups `reports`, given newest first, by nearest segment. The groups keep that order. */
export function groupReports(
  reports: readonly JamReport[],
  locateSegment: SegmentLocator,
): ReportGroup[] {
  const matches = resolveUnknownDirections(
    reports.map((report) => matchReport(report, locateSegment)),
  );
  return [...groupItems(matches, getGroupKey)].map(([key, groupMatches]) => ({
    key,
    segment: groupMatches[0].segment,
    isDirectionUnknown: groupMatches.every((match) => match.isDirectionUnknown),
    reports: groupMatches.map(({ report }) => report),
  }));
}

/**
 * Moves a group of unknown direction to the direction with the longer published delay. The reports
 * that stay open after a publication would otherwise look like a new jam in the other direction.
 */
export function preferDelayedDirection(
  group: ReportGroup,
  segmentsById: ReadonlyMap<string, Segment>,
  freshStatuses: FreshStatusIndex,
): ReportGroup {
  const { segment, isDirectionUnknown } = group;
  if (!isDirectionUnknown || !segment?.oppositeSegmentId) return group;
  const opposite = segmentsById.get(segment.oppositeSegmentId);
  const getDelayMin = ({ id }: Segment): number => freshStatuses.get(id)?.delayMin ?? 0;
  return opposite && getDelayMin(opposite) > getDelayMin(segment)
    ? { ...group, segment: opposite }
    : group;
}
