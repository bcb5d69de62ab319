import { HttpError } from './errors';

export const assertMailAvailable = store => {
  if (!store.channels.mail) {
    throw new HttpError(503, 'mail_unavailable');
  }
};

export const sendCodeMail = (store, { kind, to, code }) =>
  store.sentMail.push({ kind, to, code });
