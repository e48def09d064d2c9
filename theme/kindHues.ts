import type { CalendarKind } from '../data/calendar/items';

/** `deep` is drawn on `pale` and on white; `pale` is drawn on ink. */
export const kindHues: Record<CalendarKind, { deep: string; pale: string }> = {
  practice: { deep: '#1B6B3F', pale: '#BFE8CC' },
  game: { deep: '#8A5200', pale: '#FFDD99' },
  tournament: { deep: '#A3301F', pale: '#FFCDC2' },
  camp: { deep: '#0B6670', pale: '#B5E7EC' },
  training: { deep: '#1F54A8', pale: '#C8DCFF' },
  media: { deep: '#6B3FA8', pale: '#E2D2FA' },
  tryout: { deep: '#A02562', pale: '#FBCDE2' },
  program: { deep: '#4A5560', pale: '#DADFE4' },
};
