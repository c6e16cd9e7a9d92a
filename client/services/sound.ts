import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from "expo-audio";

import type { Cue } from "@/types/cruise";
import type { SoundService } from "@/types/services";

import back from "../../assets/sounds/back.wav";
import fast from "../../assets/sounds/fast.wav";
import slow from "../../assets/sounds/slow.wav";

const FILES: Record<Cue, number> = { fast, slow, back };

const players = new Map<string, AudioPlayer>();

async function close() {
  for (const player of players.values()) {
    // `remove` only takes the player off the module's list; `release` frees it.
    player.remove();
    player.release();
  }
  players.clear();
  // iOS refuses while a sound is dying away. A session that mixes with others disturbs nobody.
  await Promise.allSettled([setIsAudioActiveAsync(false)]);
}

export const sound: SoundService = {
  async open() {
    // Each call replaces the whole mode, so these three always go together.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "mixWithOthers",
    });
    await setIsAudioActiveAsync(true);
    try {
      for (const [cue, file] of Object.entries(FILES)) {
        players.set(cue, createAudioPlayer(file, { keepAudioSessionActive: true }));
      }
    } catch (error) {
      await close();
      throw error;
    }
    return close;
  },

  async play(cue) {
    await players.get(cue)?.seekTo(0);
    // Looked up again, because Stop may have released the player during the seek.
    players.get(cue)?.play();
  },
};
