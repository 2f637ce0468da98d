import type { AlarmSound } from '../frontend/src/platform/alarmSound';

export class FakeAlarmSound implements AlarmSound {
  private loopCount = 0;

  startLoop(): () => void {
    this.loopCount += 1;
    return () => {
      this.loopCount -= 1;
    };
  }

  isLooping(): boolean {
    return this.loopCount > 0;
  }
}
