import app from '../app.json';

export const APP_VERSION: string = app.expo.version;
