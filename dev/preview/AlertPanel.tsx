import { useEffect, useState, type ReactElement } from 'react';

import type { Alarm } from '../../frontend/src/platform/alarm';
import type { FakeAlertPlatform } from '../fakeAlertPlatform';
import type { PresentedNotification } from '../FakeNotifeeSettings';
import './alertPanel.css';

const REFRESH_INTERVAL_MS = 250;
const MAX_VISIBLE_ENTRY_COUNT = 8;

const ALARM_BUTTONS = [
  { id: 'done', title: 'Done' },
  { id: 'snooze', title: 'Snooze 10 min' },
  { id: 'open', title: 'Open' },
] as const;

interface PanelEntry {
  id: string;
  instantMs: number;
  text: string;
  buttons: { title: string; onClick(): void }[];
}

interface PanelEntries {
  delivered: PanelEntry[];
  pending: PanelEntry[];
}

async function readEntries({
  notifications,
  alarm: alarmModule,
}: FakeAlertPlatform): Promise<PanelEntries> {
  function toNotificationEntry(presented: PresentedNotification): PanelEntry {
    const { notification, instantMs, title, body, actions } = presented;
    const buttons = [...actions, { id: 'default', title: 'Open' }].map(action => ({
      title: action.title,
      onClick: () => notifications.pressNotification(presented, action.id),
    }));
    return { id: notification.id ?? '', instantMs, text: `${title}\n${body}`, buttons };
  }

  function toAlarmEntry(alarm: Alarm): PanelEntry {
    const buttons = ALARM_BUTTONS.map(({ id, title }) => ({
      title,
      onClick: () => alarmModule.pressButton(alarm, id),
    }));
    return { id: alarm.id, instantMs: alarm.fireAtMs, text: `${alarm.title}\nAlarm`, buttons };
  }

  const scheduledAlarms = await alarmModule.listScheduledAlarms();
  return {
    delivered: [
      ...notifications.tray.map(toNotificationEntry),
      ...alarmModule.ringingAlarms.map(toAlarmEntry),
    ].sort((a, b) => b.instantMs - a.instantMs),
    pending: [
      ...notifications.listPending().map(toNotificationEntry),
      ...scheduledAlarms.map(toAlarmEntry),
    ]
      .map(entry => ({ ...entry, buttons: [] }))
      .sort((a, b) => a.instantMs - b.instantMs),
  };
}

function AlertList({ title, entries }: { title: string; entries: PanelEntry[] }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{`${title} (${entries.length})`}</h2>
      {entries.slice(0, MAX_VISIBLE_ENTRY_COUNT).map(({ id, instantMs, text, buttons }) => (
        <article key={id}>
          <time>
            {new Date(instantMs).toLocaleString([], {
              weekday: 'short',
              hour: '2-digit',
              minute: '2-digit',
            })}
          </time>
          <p>{text}</p>
          {buttons.map(button => (
            <button key={button.title} onClick={button.onClick}>
              {button.title}
            </button>
          ))}
        </article>
      ))}
    </section>
  );
}

/** Stands in for the phone's notification tray, and shows what the OS has scheduled. */
export function AlertPanel({ platform }: { platform: FakeAlertPlatform }): ReactElement {
  const [entries, setEntries] = useState<PanelEntries>({ delivered: [], pending: [] });
  useEffect(() => {
    const intervalId = setInterval(
      () => readEntries(platform).then(setEntries),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [platform]);
  return (
    <>
      <AlertList title="Delivered alerts" entries={entries.delivered} />
      <AlertList title="Scheduled alerts" entries={entries.pending} />
    </>
  );
}
