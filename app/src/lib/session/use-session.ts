import { useStore } from '../store';
import { type Session, sessionStore } from './state';

export const useSession = (): Session => useStore(sessionStore);
