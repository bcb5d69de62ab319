/** A 26-week protocol as [title, dayOffset, windowDays]. */
const PROTOCOL_VISITS = [
  ['Screening', -14, 0],
  ['Run-in', -2, 0],
  ['Baseline', 0, 0],
  ['Week 2', 14, 3],
  ['Week 4', 28, 3],
  ['Week 6', 42, 3],
  ['Week 8', 56, 3],
  ['Week 12', 84, 4],
  ['Week 16', 112, 4],
  ['Week 20', 140, 4],
  ['Week 24', 168, 4],
  ['Week 26', 182, 3],
];

const PROTOCOL_TEMPLATES = PROTOCOL_VISITS.map(
  ([title, dayOffset, windowDays]) => ({
    title,
    dayOffset,
    windowBeforeDays: windowDays,
    windowAfterDays: windowDays,
    startTime: '09:00',
    durationMin: 60,
    location: 'Harbor Clinic, Room 204',
  }),
);

module.exports = { PROTOCOL_TEMPLATES };
