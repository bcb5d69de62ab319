/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Me']>} */
export const fetchMe = async http => (await http.get('/me')).data;

/** @returns {Promise<Schemas['Me']>} */
export const updateMe = async (http, changes) =>
  (await http.patch('/me', changes)).data;
