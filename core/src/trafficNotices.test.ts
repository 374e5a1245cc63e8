import { buildInstant, buildMotorwaySegments, buildRoute } from '@staulotse/dev/testing/builders';
import { buildNotice } from '@staulotse/dev/testing/weekBuilders';
import { expect, it } from 'vitest';
import { indexById } from './collections';
import { rankCurrentNotices } from './trafficNotices';

function rankNotices(notices, route = buildRoute()) {
  return rankCurrentNotices(notices, route, indexById(buildMotorwaySegments()), new Date());
}

it('ranks a notice on the route above a newer one elsewhere', () => {
  const notices = [
    buildNotice({ id: 'elsewhere', segmentIds: ['south-3'], validFrom: buildInstant(-1) }),
    buildNotice({ id: 'on-route', segmentIds: ['south-3', 'south-2'] }),
  ];

  expect(rankNotices(notices)).toMatchObject([{ id: 'on-route' }, { id: 'elsewhere' }]);
});

it('ranks the newer of two other notices first', () => {
  const notices = [
    buildNotice({ id: 'older' }),
    buildNotice({ id: 'newer', validFrom: buildInstant(-1) }),
  ];

  expect(rankNotices(notices)).toMatchObject([{ id: 'newer' }, { id: 'older' }]);
});

it('counts the return trip as part of the route', () => {
  expect(rankNotices([buildNotice({ segmentIds: ['north-1'] })])[0].isOnRoute).toBe(true);
});

it('marks no notice without a route', () => {
  expect(rankNotices([buildNotice({ segmentIds: ['south-1'] })], null)[0].isOnRoute).toBe(false);
});

it('drops an expired notice', () => {
  expect(rankNotices([buildNotice({ validTo: buildInstant(-1) })])).toEqual([]);
});
