import { Platform } from 'react-native';

export const TONE_DURATION_MS = 650;
export const SPEECH_DURATION_MS = 3000;

/** The state of the phone's audio, as the native code of expo-audio and expo-speech changes it. */
export const audioDevice = {};

export function resetAudioDevice() {
  Object.assign(audioDevice, {
    mode: null,
    isEnabled: true,
    isMusicDucked: false,
    players: new Set(),
    utterances: new Set(),
    /** Each tone and sentence that has started, with the audio mode at that time. */
    outputs: [],
  });
}

function stopPlayer(player) {
  clearTimeout(player.timer);
  player.playing = false;
  const keepsSession = Platform.OS === 'ios' && player.keepAudioSessionActive;
  const isAnyPlaying = [...audioDevice.players].some(({ playing }) => playing);
  if (!keepsSession && !isAnyPlaying) audioDevice.isMusicDucked = false;
}

function createAudioPlayer(_source, { keepAudioSessionActive = false } = {}) {
  const player = {
    keepAudioSessionActive,
    addListener: (_eventName, listener) => (player.listener = listener),
    play() {
      if (!audioDevice.isEnabled) return;
      player.playing = true;
      audioDevice.isMusicDucked = true;
      if (player.loop) return;
      audioDevice.outputs.push({ content: 'tone', mode: audioDevice.mode });
      player.timer = setTimeout(() => {
        stopPlayer(player);
        player.listener({ didJustFinish: true });
      }, TONE_DURATION_MS);
    },
    pause: () => stopPlayer(player),
    remove: () => audioDevice.players.delete(player),
    release: () => {},
  };
  audioDevice.players.add(player);
  return player;
}

export const expoAudioMock = {
  createAudioPlayer,
  setAudioModeAsync: jest.fn(async (mode) => {
    audioDevice.mode = mode;
  }),
  async setIsAudioActiveAsync(isActive) {
    if (Platform.OS === 'android') audioDevice.isEnabled = isActive;
    if (Platform.OS === 'ios' || !isActive) audioDevice.isMusicDucked = isActive;
  },
};

export const expoSpeechMock = {
  getAvailableVoicesAsync: jest.fn(async () => []),
  speak: jest.fn((text, options) => {
    audioDevice.outputs.push({ content: text, mode: audioDevice.mode });
    audioDevice.utterances.add(options);
    setTimeout(() => {
      if (audioDevice.utterances.delete(options)) options.onDone();
    }, SPEECH_DURATION_MS);
  }),
  async stop() {
    for (const { onStopped } of audioDevice.utterances) onStopped();
    audioDevice.utterances.clear();
  },
};
