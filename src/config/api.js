export const API_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');

export const REQUEST_TIMEOUT_MS = 10_000;

export const OAUTH_CLIENT_ID = 'banyan-mpf';
