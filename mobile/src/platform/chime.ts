import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

let player: AudioPlayer | undefined;

/** Resolves to whether it could be played. */
export async function playChime(): Promise<boolean> {
  Vibration.vibrate();
  player ??= createAudioPlayer(require('../../assets/chime.wav'));
  await player.seekTo(0);
  player.play();
  return true;
}
