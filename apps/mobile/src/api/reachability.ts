import { onlineManager } from '@tanstack/react-query';
import { createStore } from './store';

/** False from a lost network or an unanswered call until the server next answers. */
export const online = createStore(true);

online.subscribe(() => onlineManager.setOnline(online.get()));
// The browser's word that it has a network must not stand in for the server's answer.
onlineManager.setEventListener(() => undefined);
