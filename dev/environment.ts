/** Expo's global declarations type the values of `process.env` as `any`. */
export const environment: NodeJS.Dict<string> = process.env;
