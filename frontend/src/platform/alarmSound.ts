import { Platform } from 'react-native';
import Sound from 'react-native-sound';

const ENDLESS_LOOP_COUNT = -1;

export interface AlarmSound {
  /** Loops the alarm sound. Returns the function that stops it. */
  startLoop(onError: (error: unknown) => void): () => void;
}

export const alarmSoundAdapter: AlarmSound = {
  startLoop: onError => {
    let isStopped = false;
    // Both play in silent mode. On Android, "Playback" would follow the media volume, which can be 0.
    Sound.setCategory(Platform.OS === 'ios' ? 'Playback' : 'Alarm');
    const sound = new Sound('alarm.wav', Sound.MAIN_BUNDLE, error => {
      if (error) {
        onError(error);
      } else if (isStopped) {
        sound.release();
      } else {
        sound.setNumberOfLoops(ENDLESS_LOOP_COUNT).play();
      }
    });
    return () => {
      isStopped = true;
      sound.stop().release();
    };
  },
};
