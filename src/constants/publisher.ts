// Values that only the publisher can supply. Replace all three before a store release.

/** Id of the non-consumable Pro product, the same in App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = 'foretold_pro';

/** The app's numeric Apple ID in App Store Connect, used in the code redemption URL. */
export const APP_STORE_ID = '0000000000';

/** Recipient of the feedback mail. */
export const FEEDBACK_ADDRESS = 'feedback@foretold.example';
