/** The API's weekday names. The index is the weekday number, with 0 for Sunday. */
export const WEEKDAY_NAMES = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

export const PAUSE_LENGTHS = ['thirty_minutes', 'one_hour', 'two_hours', 'until_morning'];

/** `toggle` is the kind's field in the preferences. A kind without one cannot be switched off. */
export const NOTIFICATION_KINDS = {
  assigned: { icon: 'person-add-outline', tone: 'blue', toggle: 'assigned' },
  replied: { icon: 'arrow-undo-outline', tone: 'teal', toggle: 'replied' },
  mentioned: { icon: 'at', tone: 'violet', toggle: 'mentioned' },
  sla_risk: { icon: 'timer-outline', tone: 'red', toggle: 'slaRisk' },
  new_chat: { icon: 'chatbubbles-outline', tone: 'green', toggle: 'newChat' },
  reply_not_delivered: { icon: 'alert-circle-outline', tone: 'red' },
  invitation_not_delivered: { icon: 'calendar-outline', tone: 'red' },
  chat_requeued: { icon: 'hourglass-outline', tone: 'amber' },
};
