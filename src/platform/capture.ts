export type Capture = object;
