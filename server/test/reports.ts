import { randomUUID } from 'node:crypto';
import { buildAdtsAudio } from '@staulotse/dev/testing/adtsAudio';
import { buildInstant, VOEST } from '@staulotse/dev/testing/builders';
import { requestJson, signInCommuter } from './requests';

export function postReport({ token }, overrides = {}) {
  const json = { id: randomUUID(), createdAt: buildInstant(0), ...VOEST, ...overrides };
  return requestJson('POST', '/reports', { token, json });
}

/** Returns the `id` of a new commuter's report and that commuter's `token`. */
export async function createReport() {
  const { token } = await signInCommuter();
  return { token, id: (await postReport({ token })).body.id };
}

export function patchReport({ id, token }, json) {
  return requestJson('PATCH', `/reports/${id}`, { token, json });
}

export function uploadVoice({ id, token }, content = buildAdtsAudio(10_000)) {
  const body = new FormData();
  body.append('voice', new Blob([content], { type: 'audio/mp4' }), 'voice.m4a');
  return requestJson('POST', `/reports/${id}/voice`, { token, body });
}

export async function attachVoice(report, content) {
  const { voiceKey } = (await uploadVoice(report, content)).body;
  return patchReport(report, { voiceKey });
}

export async function listReports({ token }) {
  return (await requestJson('GET', '/reports', { token })).body;
}
