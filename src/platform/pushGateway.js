/**
 * The phone's half of PushGateway; `send` is the server's half.
 *
 * `register(token)` associates this phone with `token` at a push service and
 * resolves whether that service can now reach it. The app then stores `token`
 * as the account's `pushToken`. `unregister()` removes the association.
 *
 * No push vendor is bundled, so this gateway reports itself unavailable and
 * background sync raises the notifications. An operator who adds a vendor's SDK
 * calls it from these two functions.
 */
export const createPushGateway = () => ({
  register: async () => false,
  unregister: async () => {},
});
