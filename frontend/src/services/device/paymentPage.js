import { openURL } from 'expo-linking';

/** The phone's browser, from which the gateway can hand over to a UPI app. */
export const openPaymentPage = openURL;
