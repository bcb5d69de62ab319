import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';

/** Groups the digits of an E.164 number for reading: '+1 212 555 0142'. */
export const formatPhone = phone => formatIncompletePhoneNumber(phone);
