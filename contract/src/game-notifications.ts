/** The one switch for the SMS, daily payment and restart notifications, on server and app alike. */
export const GAME_NOTIFICATIONS_ON: boolean = false;
