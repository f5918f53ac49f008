import {setMaxListeners} from 'node:events';

// Node warns above 10 listeners, but one signal aborts a request for each of 25 stops or 15 daily picks.
setMaxListeners(50);
