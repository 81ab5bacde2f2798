import { parseApiUrl } from '@/adapters/apiUrl';

const query = new URLSearchParams(window.location.search);

/** `?apiUrl=` lets one static export serve any test stack. */
export const apiUrl = parseApiUrl(query.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL);

/** `?link=` is the deep link that launches the app. */
export const initialUrl = query.get('link');
