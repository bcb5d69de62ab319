/** @typedef {{visitId: string, calendarId: string, eventId: string}} CalendarLink */

/** @returns {Promise<CalendarLink[]>} */
export const listCalendarLinks = async database => {
  const { rows } = await database.execute(
    'SELECT visit_id AS visitId, calendar_id AS calendarId, event_id AS eventId FROM calendar_links',
  );
  return rows;
};

export const saveCalendarLink = (database, { visitId, calendarId, eventId }) =>
  database.execute(
    'INSERT OR REPLACE INTO calendar_links (event_id, visit_id, calendar_id) VALUES (?, ?, ?)',
    [eventId, visitId, calendarId],
  );

export const deleteCalendarLink = (database, eventId) =>
  database.execute('DELETE FROM calendar_links WHERE event_id = ?', [eventId]);
