// Writes assets/alarm.wav: two alternating pitches and a pause, as 16-bit mono PCM.
import { writeFileSync } from 'node:fs';

const OUTPUT_URL = new URL('../../assets/alarm.wav', import.meta.url);
const SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const PEAK_AMPLITUDE = 30_000;
const NOTE_SAMPLE_COUNT = SAMPLE_RATE_HZ / 5;
// A note that starts or ends at full amplitude clicks.
const FADE_SAMPLE_COUNT = 80;
const NOTE_FREQUENCIES_HZ = [1320, 990, 1320, 990, 0, 0];

function generateNote(frequencyHz) {
  const note = Buffer.alloc(NOTE_SAMPLE_COUNT * BYTES_PER_SAMPLE);
  for (let index = 0; index < NOTE_SAMPLE_COUNT; index += 1) {
    const gain = Math.min(index, NOTE_SAMPLE_COUNT - index, FADE_SAMPLE_COUNT) / FADE_SAMPLE_COUNT;
    const level = Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ);
    note.writeInt16LE(Math.round(PEAK_AMPLITUDE * gain * level), index * BYTES_PER_SAMPLE);
  }
  return note;
}

function buildWavHeader(dataByteCount) {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const samples = Buffer.concat(NOTE_FREQUENCIES_HZ.map(generateNote));
writeFileSync(OUTPUT_URL, Buffer.concat([buildWavHeader(samples.length), samples]));
