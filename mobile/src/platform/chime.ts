import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

let player: AudioPlayer | undefined;

export async function playChime(): Promise<void> {
  Vibration.vibrate();
  player ??= createAudioPlayer(require('../../assets/chime.wav'));
  await player.seekTo(0);
  player.play();
}
