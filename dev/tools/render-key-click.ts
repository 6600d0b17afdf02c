// Synthesizes assets/key-click.wav: two damped sine waves, a tick over a lower body.
import { writeFileSync } from "node:fs";

const SAMPLE_RATE = 44_100;
const DURATION_SECONDS = 0.035;
const HEADER_BYTES = 44;
const PARTIALS = [
  { hertz: 2400, amplitude: 0.28, decaySeconds: 0.0022 },
  { hertz: 820, amplitude: 0.22, decaySeconds: 0.005 },
];

function calculateSample(seconds: number): number {
  return PARTIALS.reduce(
    (sum, { hertz, amplitude, decaySeconds }) =>
      sum + amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(2 * Math.PI * hertz * seconds),
    0,
  );
}

const sampleCount = Math.round(SAMPLE_RATE * DURATION_SECONDS);
const wave = Buffer.alloc(HEADER_BYTES + 2 * sampleCount);
wave.write("RIFF", 0);
wave.writeUInt32LE(wave.length - 8, 4);
wave.write("WAVEfmt ", 8);
wave.writeUInt32LE(16, 16); // Format chunk size
wave.writeUInt16LE(1, 20); // PCM
wave.writeUInt16LE(1, 22); // Mono
wave.writeUInt32LE(SAMPLE_RATE, 24);
wave.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes per second
wave.writeUInt16LE(2, 32); // Bytes per sample
wave.writeUInt16LE(16, 34); // Bits per sample
wave.write("data", 36);
wave.writeUInt32LE(2 * sampleCount, 40);
for (let index = 0; index < sampleCount; index++) {
  wave.writeInt16LE(
    Math.round(32_767 * calculateSample(index / SAMPLE_RATE)),
    HEADER_BYTES + 2 * index,
  );
}
writeFileSync("assets/key-click.wav", wave);
