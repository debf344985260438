// The wording and figures that the Analytics screen and the report PDF share.
export * from './analytics/overview';
export * from './analytics/questions';
