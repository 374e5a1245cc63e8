import { FAKE_ANNOUNCEMENT_DURATION_MS } from '@staulotse/dev/fakes/driveServices';
import { buildHazardSpot } from '@staulotse/dev/testing/builders';
import { screen } from 'expo-router/testing-library';
import { openDrive } from '../drive';
import { buildErrorResponse, createMockReportApi, dropRequest } from '../mockReportApi';
import { advanceTime, pressControl, setOnline } from '../renderApp';

const POSITION = { lat: 48.26, lng: 14.3, headingDeg: 10 };
const RECEIVED_TEXT = 'Jam reported. Thank you.';
const QUEUED_TEXT = 'Report saved. It will be sent as soon as the connection allows.';

let drive, server;

beforeEach(async () => {
  const api = createMockReportApi();
  api.feeds.hazards = [buildHazardSpot()];
  server = api.server;
  drive = await openDrive({ api });
  await drive.driveTo(0, POSITION);
});

describe('"Report jam"', () => {
  it('sends the latest fix', async () => {
    await pressControl('Report jam');

    expect(server.reports).toMatchObject([POSITION]);
  });

  it('sends the direction of travel from before a standstill', async () => {
    await drive.driveTo(0, { ...POSITION, speedMps: 0, headingDeg: 0 });

    await pressControl('Report jam');

    expect(server.reports).toMatchObject([{ headingDeg: POSITION.headingDeg }]);
  });

  it('does not send a fix from before a GPS gap', async () => {
    await drive.setFix(null);
    await advanceTime(30_000);

    await pressControl('Report jam');
    await advanceTime(1000);

    expect(server.reports).toMatchObject([{ lat: null }]);
  });

  it('stays in the drive and offers no details', async () => {
    await pressControl('Report jam');

    expect(screen).toHavePathname('/drive');
    expect(screen.queryByText('Add details')).toBeNull();
  });

  it('is disabled with a countdown afterwards', async () => {
    await pressControl('Report jam');
    await advanceTime(5000);

    expect(screen.getByRole('button', { name: /Next report in 2:55/ })).toBeDisabled();
  });
});

describe('the spoken confirmation', () => {
  it('says "reported", without the warning tone, after the acknowledgement', async () => {
    await pressControl('Report jam');

    expect(drive.getPlayback().announcements).toMatchObject([
      { text: RECEIVED_TEXT, hasTone: false },
    ]);
  });

  it('says "saved" at once while offline', async () => {
    await setOnline(drive.services, false);

    await pressControl('Report jam');

    expect(drive.listSpokenTexts()).toEqual([QUEUED_TEXT]);
  });

  it.each([
    ['is unreachable', dropRequest, QUEUED_TEXT],
    ['refuses the report', () => buildErrorResponse(400), 'The report could not be sent.'],
  ])('does not say "reported" if the server %s', async (_, interceptRequest, expectedText) => {
    server.interceptors.post = interceptRequest;

    await pressControl('Report jam');
    await advanceTime(4000);

    expect(drive.listSpokenTexts()).toEqual([expectedText]);
  });

  it('waits for the end of a warning', async () => {
    await drive.driveTo(480);

    await pressControl('Report jam');
    expect(drive.listSpokenTexts()).not.toContain(RECEIVED_TEXT);

    await advanceTime(FAKE_ANNOUNCEMENT_DURATION_MS);
    expect(drive.listSpokenTexts()).toContain(RECEIVED_TEXT);
  });

  it('does not delay a warning', async () => {
    await pressControl('Report jam');

    await drive.driveTo(480);

    expect(drive.listSpokenTexts()).toEqual([RECEIVED_TEXT, expect.stringContaining('Caution')]);
  });

  it('is omitted while the sound is off', async () => {
    await pressControl('Warning sound', 'switch');

    await pressControl('Report jam');

    expect(screen.getByText('Jam reported')).toBeOnTheScreen();
    expect(drive.listSpokenTexts()).toEqual([]);
  });

  it('is omitted after the drive has ended', async () => {
    server.interceptors.post = dropRequest;
    await pressControl('Report jam');

    await pressControl('Exit');
    await advanceTime(4000);

    expect(drive.listSpokenTexts()).toEqual([]);
  });
});
