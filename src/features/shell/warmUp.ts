import { readFirstScreenAhead } from './appClient';

void readFirstScreenAhead();
