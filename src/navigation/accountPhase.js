/** Returns the key of SCREENS_BY_PHASE for a profile. */
export const getAccountPhase = ({ role, enrolments }) => {
  if (role === 'coordinator') {
    return 'coordinator';
  }
  if (enrolments.some(enrolment => enrolment.status === 'active')) {
    return 'enrolled';
  }
  return enrolments.length > 0 ? 'withdrawn' : 'unenrolled';
};
