import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

let clickPlayer: Promise<AudioPlayer> | undefined;

async function createClickPlayer(): Promise<AudioPlayer> {
  // Android needs both values; otherwise it clicks in silent mode and stops the user's music.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
  // Otherwise iOS reactivates the audio session, synchronously, for each click.
  return createAudioPlayer(require("@/assets/key-click.wav"), { keepAudioSessionActive: true });
}

async function playKeyClick(): Promise<void> {
  clickPlayer ??= createClickPlayer();
  const player = await clickPlayer;
  await player.seekTo(0);
  player.play();
}

/** Plays the enabled kinds of feedback. A device failure is ignored: the key still works. */
export function playKeyFeedback(options: {
  readonly keySound: boolean;
  readonly vibration: boolean;
}): void {
  void Promise.allSettled([
    options.keySound && playKeyClick(),
    options.vibration && impactAsync(ImpactFeedbackStyle.Light),
  ]);
}
