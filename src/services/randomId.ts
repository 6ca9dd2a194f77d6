import { v4 as uuid } from 'uuid';

export const randomId = (): string => uuid();
