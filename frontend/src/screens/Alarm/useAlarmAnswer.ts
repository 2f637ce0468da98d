import { showErrorToast, showToast } from '../../components/ToastHost/showToast';
import { formatShortTime } from '../../format/shortTimeText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { selectTask } from '../../redux/selectors/taskSelectors';
import type { RingingAlarm } from '../../redux/slices/alertsSlice';
import type { AlertButton } from '../../services/alerts/alertActions';
import { TRIAL_TASK_ID } from '../../services/alerts/trialAlarm';

const DOUBLE_TAP_TIMEOUT_MS = 500;

interface AlarmAnswer {
  answerAlarm(button: AlertButton): void;
  isPending: boolean;
  errorText: string | null;
}

export function useAlarmAnswer(alarm: RingingAlarm): AlarmAnswer {
  const { alerts, store, taskEditor, platform, reportError } = useServices();
  const { isPending, errorText, runAction } = useAsyncAction();

  function showAnswerToast(button: AlertButton): void {
    const state = store.getState();
    const task = selectTask(state, alarm.taskId);
    if (button === 'done' && task) {
      showToast('Marked as done', {
        label: 'Undo',
        onPress: () => taskEditor.reopenTask(task).catch(showErrorToast),
      });
    } else if (button === 'snooze' && task?.snoozeUntil) {
      showToast(`Snoozed until ${formatShortTime(task.snoozeUntil, state.clock)}`);
    }
  }

  async function applyAnswer(button: AlertButton): Promise<void> {
    // Android's lock-screen activity ends with the alarm, so it has to ask for the unlock first.
    if (button === 'open') {
      await platform.alarm.openApp().catch(reportError);
    }
    await alerts.answerAlert(alarm, button);
    if (alarm.taskId !== TRIAL_TASK_ID) {
      showAnswerToast(button);
    }
    // The next alarm's buttons are in the same position, and a double tap must not answer it.
    await new Promise<void>(resolve => platform.clock.setTimer(resolve, DOUBLE_TAP_TIMEOUT_MS));
  }

  function answerAlarm(button: AlertButton): void {
    runAction(() => applyAnswer(button));
  }

  return { answerAlarm, isPending, errorText };
}
