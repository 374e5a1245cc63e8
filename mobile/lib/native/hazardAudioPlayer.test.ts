import { setAudioModeAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak } from 'expo-speech';
import {
  audioDevice,
  resetAudioDevice,
  SPEECH_DURATION_MS,
  TONE_DURATION_MS,
} from '@/test/audioDevice';
import { RECORDING_AUDIO_MODE } from './audioModes';
import { createHazardAudioPlayer } from './hazardAudioPlayer';

jest.mock('expo-audio', () => jest.requireActual('@/test/audioDevice').expoAudioMock);
jest.mock('expo-speech', () => jest.requireActual('@/test/audioDevice').expoSpeechMock);

const WARNING = { text: 'Achtung', language: 'de', hasTone: true };
const WARNING_DURATION_MS = TONE_DURATION_MS + SPEECH_DURATION_MS;

let player;

async function playFor(durationMs, overrides) {
  player.playAnnouncement({ ...WARNING, ...overrides });
  await jest.advanceTimersByTimeAsync(durationMs);
}

function listOutputs() {
  return audioDevice.outputs.map(({ content }) => content);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  resetAudioDevice();
  player = createHazardAudioPlayer();
});

it('speaks only after the tone has ended', async () => {
  await playFor(TONE_DURATION_MS - 1);
  expect(listOutputs()).toEqual(['tone']);

  await jest.advanceTimersByTimeAsync(1);
  expect(listOutputs()).toEqual(['tone', 'Achtung']);
});

it('speaks in the language of the announcement', async () => {
  await playFor(WARNING_DURATION_MS);

  expect(speak).toHaveBeenCalledWith('Achtung', expect.objectContaining({ language: 'de' }));
});

it('omits the tone if hasTone is false', async () => {
  await playFor(WARNING_DURATION_MS, { hasTone: false });

  expect(listOutputs()).toEqual(['Achtung']);
});

it('plays with the silent switch on and in the background', async () => {
  await playFor(0);

  expect(audioDevice.outputs[0].mode).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

it('plays through the loudspeaker after a voice recording', async () => {
  await setAudioModeAsync(RECORDING_AUDIO_MODE);

  await playFor(0);

  expect(audioDevice.outputs[0].mode).toMatchObject({
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
});

it('ducks the music until the speech has ended', async () => {
  await playFor(WARNING_DURATION_MS - 1);
  expect(audioDevice.isMusicDucked).toBe(true);

  await jest.advanceTimersByTimeAsync(1);
  expect(audioDevice.isMusicDucked).toBe(false);
});

it.each([500, 2000])('restores the music when stopped %i ms into a warning', async (elapsedMs) => {
  await playFor(elapsedMs);

  player.stopAnnouncement();
  await jest.advanceTimersByTimeAsync(0);

  expect(audioDevice.isMusicDucked).toBe(false);
  expect(audioDevice.utterances.size).toBe(0);
});

it('plays nothing when stopped before the tone has started', async () => {
  player.playAnnouncement(WARNING);
  player.stopAnnouncement();
  await jest.runAllTimersAsync();

  expect(listOutputs()).toEqual([]);
});

it('replaces the current announcement instead of queueing', async () => {
  await playFor(100, { text: 'first' });
  await playFor(2 * WARNING_DURATION_MS, { text: 'second' });

  expect(listOutputs()).toEqual(['tone', 'tone', 'second']);
});

it('leaves no player that the system could resume after a phone call', async () => {
  await playFor(WARNING_DURATION_MS);

  expect(audioDevice.players.size).toBe(0);
});

it.each([
  ['never reports its end', () => {}],
  ['fails', (_text, { onError }) => onError(new Error('no engine'))],
])('restores the music when the speech %s', async (_, speakIncompletely) => {
  speak.mockImplementationOnce(speakIncompletely);

  await playFor(20_000);

  expect(audioDevice.isMusicDucked).toBe(false);
});

it('speaks although the voice list is unavailable', async () => {
  getAvailableVoicesAsync.mockRejectedValueOnce(new Error('no voices'));

  await playFor(WARNING_DURATION_MS);

  expect(listOutputs()).toEqual(['tone', 'Achtung']);
});

it('plays the next warning after one has failed', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('session is busy'));
  await player.playAnnouncement(WARNING);

  await playFor(WARNING_DURATION_MS);

  expect(listOutputs()).toEqual(['tone', 'Achtung']);
});
