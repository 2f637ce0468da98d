/** Synthesizes the alert sounds into src/assets/sounds/. Each is louder and faster than the last. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../src/assets/sounds');
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTE_COUNT = 44;
const ATTACK_SEC = 0.004;
const RELEASE_SEC = 0.04;

const NOTE_FREQUENCIES_HZ = { E5: 659.26, A5: 880, 'C#6': 1108.73, E6: 1318.51, A6: 1760 };

/** The partials of a struck bell. The highest stays below half the sample rate for A6. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decayRate: 1 },
  { frequencyRatio: 2, gain: 0.4, decayRate: 1.5 },
  { frequencyRatio: 3.01, gain: 0.18, decayRate: 2.5 },
  { frequencyRatio: 4.2, gain: 0.08, decayRate: 4 },
];

/** `melody` has one note or rest (".") per step. Trailing rests let the last note decay. */
const SOUNDS = {
  heads_up: { melody: 'E5 A5 . . . .', stepSec: 0.2, decaySec: 0.22, peak: 0.45, repeatCount: 1 },
  due: {
    melody: 'A5 C#6 E6 . . . . . .',
    stepSec: 0.16,
    decaySec: 0.28,
    peak: 0.65,
    repeatCount: 1,
  },
  nudge: { melody: 'E6 A5 E6 . . .', stepSec: 0.14, decaySec: 0.24, peak: 0.8, repeatCount: 2 },
  nudge_urgent: {
    melody: 'E6 A6 E6 A6 . . .',
    stepSec: 0.11,
    decaySec: 0.24,
    peak: 0.92,
    repeatCount: 4,
  },
  // 28.8 s: iOS replaces a notification sound of 30 s or more with its default sound.
  alarm: {
    melody: 'A6 E6 A6 E6 A6 E6 A6 E6 A6 . . .',
    stepSec: 0.1,
    decaySec: 0.3,
    peak: 0.98,
    repeatCount: 24,
  },
};

function getBellSample(frequencyHz, elapsedSec, decaySec) {
  let sample = 0;
  for (const { frequencyRatio, gain, decayRate } of PARTIALS) {
    const amplitude = gain * Math.exp((-elapsedSec * decayRate) / decaySec);
    sample += amplitude * Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * elapsedSec);
  }
  return sample * Math.min(1, elapsedSec / ATTACK_SEC);
}

/** Returns samples from -`peak` to `peak`. Each repetition fades to 0, so a loop does not click. */
function synthesizeSound({ melody, stepSec, decaySec, peak, repeatCount }) {
  const notes = melody.split(' ');
  const durationSec = notes.length * stepSec;
  const samples = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    let sample = 0;
    notes.forEach((note, stepIndex) => {
      const elapsedSec = timeSec - stepIndex * stepSec;
      if (note !== '.' && elapsedSec >= 0) {
        sample += getBellSample(NOTE_FREQUENCIES_HZ[note], elapsedSec, decaySec);
      }
    });
    return sample * Math.min(1, (durationSec - timeSec) / RELEASE_SEC);
  });
  const gain = peak / Math.max(...samples.map(Math.abs));
  return Array(repeatCount)
    .fill(samples)
    .flat()
    .map(sample => sample * gain);
}

/** Encodes `samples` as a mono, 16-bit PCM WAV file. */
function encodeWav(samples) {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTE_COUNT + dataByteCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk.
  wav.writeUInt16LE(1, 20); // PCM.
  wav.writeUInt16LE(1, 22); // Channel count.
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 0x7fff), WAV_HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(synthesizeSound(sound)));
}
