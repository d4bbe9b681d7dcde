export function createScheduleSettings(divisions, fields = {}) {
  return {
    divisionIds: divisions.map(({ id }) => id),
    startDate: '2031-03-22',
    weekdays: [6],
    times: ['10:00'],
    gameMinutes: 120,
    ...fields,
  };
}
