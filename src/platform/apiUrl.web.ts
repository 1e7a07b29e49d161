/** The server that sent the page serves the API too. */
export const API_URL: string | undefined = location.origin;
