export const API_URL: string = window.location.origin;
