// The preview serves the API and the mail catcher under its own origin, so neither needs CORS.
export const API_PATH = '/api';
export const MAIL_PATH = '/mail';
