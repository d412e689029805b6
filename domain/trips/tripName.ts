import { z } from 'zod';

import { line } from '../fields';
import { MAX_TRIP_NAME } from './trip';

export const tripNameForm = z.object({ name: line(MAX_TRIP_NAME, 'Give the trip a name') });
