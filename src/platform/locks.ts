export type Locks = object;
