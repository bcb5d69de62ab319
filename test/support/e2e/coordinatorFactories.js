const { addDaysToDate, toWallClock } = require('../../../src/utils/timeZones');

/** Returns the date in New York, dayOffset days from today. */
const getStudyDate = dayOffset =>
  addDaysToDate(toWallClock(Date.now(), 'America/New_York').date, dayOffset);

/** Creates a second coordinator of study. */
const createColleague = async (factories, study) => {
  const colleague = await factories.createCoordinator({
    displayName: 'Sam Reed',
  });
  await factories.executeSql(
    'insert into study_coordinators (study_id, user_id) values (:study_id, :user_id)',
    {
      study_id: study.id,
      user_id: colleague.id,
    },
  );
  return colleague;
};

module.exports = { createColleague, getStudyDate };
