// A background launch draws no route, so its set-up cannot wait for the root layout.
import '@/lib/start-up';
import 'expo-router/entry';
