import { readFileSync } from 'node:fs';
import { MAX_VOICE_BYTES } from '@staulotse/core/reportLimits';
import { buildAdtsAudio } from '@staulotse/dev/testing/adtsAudio';
import { beforeEach, describe, expect, it } from 'vitest';
import { findVoiceMessage } from '@server/lib/db/voiceMessages';
import { countRows } from '../database';
import { attachVoice, createReport, listReports, patchReport, uploadVoice } from '../reports';
import { requestJson } from '../requests';

const CHUNK_BYTES = 64 * 1024;

let report;

const readAudio = (fileName) => readFileSync(new URL(`../audio/${fileName}`, import.meta.url));

function postVoiceBody(body, headers) {
  return requestJson('POST', `/reports/${report.id}/voice`, {
    token: report.token,
    body,
    headers: { 'Content-Type': 'multipart/form-data; boundary=b', ...headers },
  });
}

/** Sends twice the limit and never ends, so a handler that waits for its end never responds. */
function createUnfinishedBody() {
  const body = { readByteCount: 0 };
  const source = {
    pull(controller) {
      if (body.readByteCount >= 2 * MAX_VOICE_BYTES) return;
      body.readByteCount += CHUNK_BYTES;
      controller.enqueue(new Uint8Array(CHUNK_BYTES));
    },
  };
  body.stream = new ReadableStream(source, { highWaterMark: 0 });
  return body;
}

beforeEach(async () => {
  report = await createReport();
});

it('acceptance check 8: Weather and a recording of 10 s give category weather and voiceDurationS 10', async () => {
  const { voiceKey } = (await uploadVoice(report, readAudio('aac-10s.m4a'))).body;

  await patchReport(report, { category: 'weather', voiceKey });

  expect(await listReports(report)).toMatchObject([{ category: 'weather', voiceDurationS: 10 }]);
});

describe('content', () => {
  it.each([
    ['.m4a with the brand M4A', readAudio('aac-10s.m4a'), 10],
    ['.m4a with the brand mp42', readAudio('aac-10s-mp42.m4a'), 10],
    ['.m4a of 60 s with encoder padding', readAudio('aac-60s.m4a'), 60],
    ['ADTS of 60 s', buildAdtsAudio(60_000), 60],
    ['ADTS of 0.1 s', buildAdtsAudio(100), 1],
  ])('measures %s', async (_, content, voiceDurationS) => {
    const response = await uploadVoice(report, content);

    expect(response).toMatchObject({ status: 201, body: { voiceDurationS } });
  });

  it.each([
    ['.m4a', readAudio('aac-61s.m4a')],
    ['ADTS', buildAdtsAudio(61_000)],
  ])('responds 400 to %s of 61 s', async (_, content) => {
    expect(await uploadVoice(report, content)).toMatchObject({
      status: 400,
      body: { error: { message: 'voice must be at most 60 s long, got 61 s' } },
    });
  });

  it.each([
    ['MP3', readAudio('tone.mp3')],
    ['ALAC in .m4a', readAudio('alac.m4a')],
    ['a video with AAC audio', readAudio('video.mp4')],
    ['a truncated .m4a', readAudio('aac-10s.m4a').subarray(0, 500)],
    ['HTML', '<html></html>'],
    ['an empty file', ''],
  ])('responds 415 to %s that is declared as audio/mp4', async (_, content) => {
    expect((await uploadVoice(report, content)).status).toBe(415);
  });

  it('responds 415 to a body that is not multipart', async () => {
    expect((await postVoiceBody('{}', { 'Content-Type': 'application/json' })).status).toBe(415);
  });

  it.each([
    ['a malformed form', 'voice'],
    ['a text field', '--b\r\nContent-Disposition: form-data; name="voice"\r\n\r\ntext\r\n--b--'],
  ])('responds 400 to %s', async (_, body) => {
    expect((await postVoiceBody(body)).status).toBe(400);
  });
});

describe('size', () => {
  it('responds 413 to a file of 1 MB plus 1 byte', async () => {
    expect((await uploadVoice(report, new Uint8Array(MAX_VOICE_BYTES + 1))).status).toBe(413);
  });

  it('reads nothing of a body with an oversized Content-Length', async () => {
    const body = createUnfinishedBody();

    expect((await postVoiceBody(body.stream, { 'Content-Length': '5000000' })).status).toBe(413);
    expect(body.readByteCount).toBe(0);
  });

  it('responds 413 before the end of an oversized body without Content-Length', async () => {
    expect((await postVoiceBody(createUnfinishedBody().stream)).status).toBe(413);
  });

  it('treats an aborted upload as invalid input', async () => {
    const stream = new ReadableStream({
      pull: (controller) => controller.error(new Error('aborted')),
    });

    expect((await postVoiceBody(stream)).status).toBe(400);
  });
});

describe('a repeated upload', () => {
  it('replaces the earlier one', async () => {
    await uploadVoice(report, buildAdtsAudio(5000));

    expect((await attachVoice(report, buildAdtsAudio(8000))).body.voiceDurationS).toBe(8);
    expect(await countRows('voice_messages')).toBe(1);
  });

  it('stays attached if the earlier one was', async () => {
    await attachVoice(report, buildAdtsAudio(5000));

    await uploadVoice(report, readAudio('aac-10s.m4a'));

    expect(await listReports(report)).toMatchObject([{ voiceDurationS: 10 }]);
    expect((await findVoiceMessage(report.id)).mediaType).toBe('audio/mp4');
  });
});

describe('findVoiceMessage', () => {
  it.each([
    ['audio/mp4', readAudio('aac-10s.m4a')],
    ['audio/aac', Buffer.from(buildAdtsAudio(1000))],
  ])('returns the bytes with the detected media type %s', async (mediaType, content) => {
    await attachVoice(report, content);

    expect(await findVoiceMessage(report.id)).toEqual({ mediaType, content });
  });

  it('ignores an upload that is not attached', async () => {
    await uploadVoice(report);

    expect(await findVoiceMessage(report.id)).toBeUndefined();
  });
});
